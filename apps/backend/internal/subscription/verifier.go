package subscription

import (
	"context"

	"tidelle/backend/internal/apperror"
)

// ErrReceiptInvalid is the error of a PurchaseVerifier for a purchase that the store does not have.
// Any other error counts as temporary, and the app submits the receipt again.
var ErrReceiptInvalid = apperror.New(apperror.Invalid, "receipt_invalid", "receipt was not issued by a supported store")

var errStoreUnavailable = apperror.New(apperror.Unavailable, "store_unavailable", "request to the store failed")

// PurchaseVerifier reads purchases from the store that sold them. Both methods return the
// store's current state, never the state encoded in a receipt, so a replay cannot undo a refund.
type PurchaseVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
	GetPurchase(ctx context.Context, originalTransactionID string) (Purchase, error)
}

// RejectingVerifier is the PurchaseVerifier of a server that has no store.
type RejectingVerifier struct{}

// VerifyReceipt returns ErrReceiptInvalid.
func (RejectingVerifier) VerifyReceipt(context.Context, string) (Purchase, error) {
	return Purchase{}, ErrReceiptInvalid
}

// GetPurchase returns ErrReceiptInvalid.
func (RejectingVerifier) GetPurchase(context.Context, string) (Purchase, error) {
	return Purchase{}, ErrReceiptInvalid
}
