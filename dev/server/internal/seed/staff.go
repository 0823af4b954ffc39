package seed

import (
	"fmt"

	"gorm.io/gorm"

	"porteira/server/internal/staff"
)

// StaffLogin is a seeded staff member. /dev/staff/<ID> signs them in.
type StaffLogin struct {
	ID   string
	Name string
	Role staff.Role
}

// StaffLogins has two operators, because some approvals need a second one.
var StaffLogins = []StaffLogin{
	{"advisor", "Helena Duarte", staff.RoleAdvisor},
	{"operator", "Rui Tavares", staff.RoleOperator},
	{"second-operator", "Camila Bastos", staff.RoleOperator},
	{"administrator", "Paulo Rezende", staff.RoleAdministrator},
}

const staffEmailDomain = "@porteira.example"

// Team is the seeded staff.
type Team struct {
	Advisor, Operator, SecondOperator staff.Member
}

// GetStaffMember returns the seeded member with a StaffLogin's ID.
func GetStaffMember(db *gorm.DB, loginID string) (staff.Member, error) {
	var member staff.Member
	if err := db.Where("email = ?", loginID+staffEmailDomain).Take(&member).Error; err != nil {
		return staff.Member{}, fmt.Errorf("get seeded staff member loginID=%s: %w", loginID, err)
	}
	return member, nil
}

// GetTeam returns the members in whose name seeds, fixtures and FakeStaff act.
func GetTeam(db *gorm.DB) (team Team, err error) {
	members := map[string]*staff.Member{"advisor": &team.Advisor, "operator": &team.Operator, "second-operator": &team.SecondOperator}
	for loginID, member := range members {
		if *member, err = GetStaffMember(db, loginID); err != nil {
			return Team{}, err
		}
	}
	return team, nil
}

func (t *timeline) addStaff() {
	t.addTransaction(t.getPastTime(historyDayCount, 7, 0), func(tx *gorm.DB) (err error) {
		for _, login := range StaffLogins {
			if _, err := staff.CreateMember(tx, login.Name, login.ID+staffEmailDomain, login.Role); err != nil {
				return err
			}
		}
		t.team, err = GetTeam(tx)
		return err
	})
}
