package customerpages

import (
	"net/http"

	"github.com/google/uuid"

	"porteira/server/internal/apierror"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/customer"
)

// buildDocumentImages shows the customer's document, if they have one, before otherImages.
func buildDocumentImages(subject customer.Customer, otherImages ...backoffice.Link) backoffice.Images {
	var images []backoffice.Link
	if subject.DocumentID != nil {
		images = append(images, backoffice.Link{LabelID: "backoffice.customers.document", Path: getCustomerPath(subject) + "/document"})
	}
	return backoffice.Images{Items: append(images, otherImages...)}
}

func (p Pages) buildCustomerDocument(request *backoffice.Request) (backoffice.File, error) {
	subject, err := customer.GetCustomer(request.DB, request.ID)
	if err != nil {
		return backoffice.File{}, err
	}
	if subject.DocumentID == nil {
		return backoffice.File{}, apierror.ErrNotFound
	}
	return p.buildDocumentFile(*subject.DocumentID)
}

func (p Pages) buildRecoveryDocument(request *backoffice.Request) (backoffice.File, error) {
	recovery, err := customer.GetRecovery(request.DB, request.ID)
	if err != nil {
		return backoffice.File{}, err
	}
	return p.buildDocumentFile(recovery.DocumentID)
}

func (p Pages) buildDocumentFile(documentID uuid.UUID) (backoffice.File, error) {
	content, err := p.Customers.Documents.ReadDocument(documentID)
	return backoffice.File{ContentType: http.DetectContentType(content), Content: content}, err
}
