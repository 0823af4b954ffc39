package money_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/money"
)

func TestStandardLateChargesAreTruncatedToTheCent(t *testing.T) {
	testCases := []struct {
		amountCents int64
		daysLate    int
		expected    money.LateCharges
	}{
		{10000, 0, money.LateCharges{FineCents: 0, InterestCents: 0, TotalCents: 10000}},
		{10000, 5, money.LateCharges{FineCents: 200, InterestCents: 16, TotalCents: 10216}},
		{117000, 15, money.LateCharges{FineCents: 2340, InterestCents: 585, TotalCents: 119925}},
		{300000, 0, money.LateCharges{FineCents: 0, InterestCents: 0, TotalCents: 300000}},
		{300000, 3, money.LateCharges{FineCents: 6000, InterestCents: 300, TotalCents: 306300}},
		{300000, 10, money.LateCharges{FineCents: 6000, InterestCents: 1000, TotalCents: 307000}},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprintf("%d cents, %d days late", testCase.amountCents, testCase.daysLate), func(t *testing.T) {
			assert.Equal(t, testCase.expected, money.CalculateLateCharges(testCase.amountCents, testCase.daysLate, money.StandardLateTerms))
		})
	}
}
