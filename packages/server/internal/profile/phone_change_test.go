package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porteira/server/internal/api"
	"porteira/server/internal/apitest"
)

func requestPhoneChange(holder *apitest.Customer, typedPhone string) apitest.Response {
	return holder.PostConfirmed("/profile/phone-change", apitest.Object{"phone": typedPhone})
}

func TestPhoneChangeAcceptsTheNumberAsTyped(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()
	for _, typedPhone := range []string{"(65) 99900-0311", "65999000311", "\u202a+55 65 99900\u20110311\u202c"} {
		t.Run(typedPhone, func(t *testing.T) {
			actual := apitest.DecodeBody[api.Profile](requestPhoneChange(holder, typedPhone))

			assert.Equal(t, "+5565999000311", actual.PhoneChange.Phone)
		})
	}
}

func TestPhoneStaysUnchangedUntilTheReview(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	requestPhoneChange(holder, "65999000311").RequireSuccess()

	assert.Equal(t, holder.Phone, getProfile(holder).Phone)
}

func TestPhoneChangeRefusesALandline(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	assert.Contains(t, requestPhoneChange(holder, "(65) 3321-0311").ErrorFields, "phone")
}

func TestPhoneChangeRefusesTheCurrentNumber(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	assert.Equal(t, "phone_unchanged", requestPhoneChange(holder, holder.Phone).ErrorCode)
}

func TestPhoneChangeCanBeCancelled(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()
	requestPhoneChange(holder, "65999000311").RequireSuccess()

	holder.SendConfirmed(http.MethodDelete, "/profile/phone-change", nil).RequireSuccess()

	assert.Equal(t, api.PhoneChangeStatusCancelled, getProfile(holder).PhoneChange.Status)
}

func TestCancellationNeedsAPendingPhoneChange(t *testing.T) {
	holder := apitest.NewServer(t).CreateCustomer()

	assert.Equal(t, "phone_change_not_pending", holder.SendConfirmed(http.MethodDelete, "/profile/phone-change", nil).ErrorCode)
}
