package customer

import (
	"context"

	"gorm.io/gorm"

	"porteira/server/internal/api"
	"porteira/server/internal/auth"
	"porteira/server/internal/calendar"
	"porteira/server/internal/confirmation"
)

// Handler serves onboarding and recovery operations.
type Handler struct{ Service *Service }

func (h Handler) CreateEnrolmentChallenge(ctx context.Context, request api.CreateEnrolmentChallengeRequestObject) (api.CreateEnrolmentChallengeResponseObject, error) {
	challenge, err := h.Service.BeginEnrolment(ctx, request.Body.TaxID)
	return api.CreateEnrolmentChallenge200JSONResponse(challenge), err
}

func (h Handler) PreviewApplicantIdentity(_ context.Context, request api.PreviewApplicantIdentityRequestObject) (api.PreviewApplicantIdentityResponseObject, error) {
	identity := newForm(map[string]string{
		"taxId": request.Body.TaxID, "legalName": request.Body.LegalName, "birthDate": request.Body.BirthDate.String(),
	})
	identity.getIdentity(h.getToday())
	return api.PreviewApplicantIdentity204Response{}, identity.getError()
}

func (h Handler) CreateCustomer(ctx context.Context, request api.CreateCustomerRequestObject) (api.CreateCustomerResponseObject, error) {
	upload, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	application, enrolment := upload.getApplication(h.getToday()), upload.getEnrolment()
	if err := upload.getError(); err != nil {
		return nil, err
	}
	sessionToken, err := h.Service.SubmitApplication(ctx, application, enrolment, upload.photo)
	return api.CreateCustomer201JSONResponse(sessionToken), err
}

func (h Handler) GetAccountApplication(ctx context.Context, _ api.GetAccountApplicationRequestObject) (api.GetAccountApplicationResponseObject, error) {
	applicant, err := GetCustomer(h.Service.DB.WithContext(ctx), auth.GetPrincipal(ctx).CustomerID)
	return api.GetAccountApplication200JSONResponse(applicant.toApplicationResponse()), err
}

func (h Handler) ResubmitAccountApplication(ctx context.Context, request api.ResubmitAccountApplicationRequestObject) (api.ResubmitAccountApplicationResponseObject, error) {
	upload, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	principal := auth.GetPrincipal(ctx)
	upload.fields["taxId"] = principal.TaxID
	application := upload.getApplication(h.getToday())
	if err := upload.getError(); err != nil {
		return nil, err
	}
	response, err := h.Service.ResubmitApplication(ctx, principal.CustomerID, application, upload.photo)
	return api.ResubmitAccountApplication200JSONResponse(response), err
}

func (h Handler) CreateRecovery(ctx context.Context, request api.CreateRecoveryRequestObject) (api.CreateRecoveryResponseObject, error) {
	upload, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	recoveryRequest := RecoveryRequest{
		Token:        upload.getUUID("requestToken"),
		TaxID:        upload.getTaxID(),
		ContactPhone: upload.getPhone(),
		Enrolment:    upload.getEnrolment(),
		Photo:        upload.photo,
	}
	if err := upload.getError(); err != nil {
		return nil, err
	}
	recovery, err := h.Service.RequestRecovery(ctx, recoveryRequest)
	return api.CreateRecovery201JSONResponse(recovery.toProgressResponse(h.Service.Clock.Now())), err
}

func (h Handler) GetRecoveryProgress(ctx context.Context, request api.GetRecoveryProgressRequestObject) (api.GetRecoveryProgressResponseObject, error) {
	recovery, err := getRecoveryByToken(h.Service.DB.WithContext(ctx), request.Body.RequestToken)
	return api.GetRecoveryProgress200JSONResponse(recovery.toProgressResponse(h.Service.Clock.Now())), err
}

func (h Handler) ListPendingRecoveries(ctx context.Context, _ api.ListPendingRecoveriesRequestObject) (api.ListPendingRecoveriesResponseObject, error) {
	recoveries, err := h.Service.ListPendingRecoveries(ctx, auth.GetPrincipal(ctx).CustomerID)
	return api.ListPendingRecoveries200JSONResponse(recoveries), err
}

func (h Handler) CancelRecoveries(ctx context.Context, _ api.CancelRecoveriesRequestObject) (api.CancelRecoveriesResponseObject, error) {
	return confirmation.ExecuteConfirmed(ctx, h.Service.Confirmations, func(tx *gorm.DB) (api.CancelRecoveries200JSONResponse, error) {
		cancelledCount, err := CancelRecoveries(tx, auth.GetPrincipal(ctx).CustomerID)
		return api.CancelRecoveries200JSONResponse{CancelledCount: cancelledCount}, err
	})
}

func (h Handler) getToday() calendar.Date {
	return calendar.GetDate(h.Service.Clock.Now())
}
