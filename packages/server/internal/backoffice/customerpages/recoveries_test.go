package customerpages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/apitest"
	"porteira/server/internal/apitest/fixture"
	"porteira/server/internal/customer"
)

func requestRecovery(server *apitest.Server, taxID string) customer.Recovery {
	recovery, err := fixture.RequestRecovery(server.T.Context(), server.Customers, taxID)
	require.NoError(server.T, err)
	return recovery
}

func startRecoveryReview(t *testing.T) (*apitest.StaffClient, customer.Recovery) {
	server, operator, holder := startReview(t)
	operator.ApproveApplication(holder).RequireRedirect()
	return operator, requestRecovery(server, holder.TaxID)
}

func TestQueueListsARecovery(t *testing.T) {
	operator, _ := startRecoveryReview(t)

	assert.Contains(t, operator.GetPage("/recoveries").Text, "Denise Carvalho 123.456.789-09 Galaxy A15")
}

func TestQueueOmitsARecoveryForATaxIDWithNoAccount(t *testing.T) {
	server, operator, applicant := startReview(t)

	requestRecovery(server, applicant.TaxID)

	assert.Contains(t, operator.GetPage("").Text, "Access recoveries 0")
}

func TestRecoveryPageShowsBothDocuments(t *testing.T) {
	operator, recovery := startRecoveryReview(t)

	assert.Contains(t, operator.GetPage("/recoveries/"+recovery.ID.String()).Text, "Document on file Document sent now")
}

func TestRecoveryPageHidesTheCode(t *testing.T) {
	operator, recovery := startRecoveryReview(t)

	assert.NotContains(t, string(operator.GetPage("/recoveries/"+recovery.ID.String()).Body), recovery.Code)
}

func TestRecoveryPageWarnsOfAContactNumberThatIsNotOnFile(t *testing.T) {
	operator, recovery := startRecoveryReview(t)

	assert.Contains(t, operator.GetPage("/recoveries/"+recovery.ID.String()).Text, "Call the number on file first.")
}
