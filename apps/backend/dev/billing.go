package main

import (
	"context"
	"errors"
	"net/http"

	"tidelle/backend/dev/fakestore"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/subscription"
)

// installFakeBilling serves the store that the app's FakeBilling calls, and accepts its receipts.
func installFakeBilling(deps *app.Dependencies, mux *http.ServeMux) error {
	store, err := fakestore.Open(context.Background(), deps.Pool, deps.Now)
	if err != nil {
		return err
	}
	deps.PurchaseVerifier = store

	mux.HandleFunc("POST /dev/store/{accountID}/plans/{planID}", func(w http.ResponseWriter, r *http.Request) {
		receipt, err := store.PurchasePlan(r.Context(), r.PathValue("accountID"), subscription.PlanID(r.PathValue("planID")))
		writeStoreResponse(w, map[string]string{"receipt": receipt}, err)
	})
	mux.HandleFunc("GET /dev/store/{accountID}/receipt", func(w http.ResponseWriter, r *http.Request) {
		receipt, err := store.GetReceipt(r.Context(), r.PathValue("accountID"))
		writeStoreResponse(w, map[string]string{"receipt": receipt}, err)
	})
	mux.HandleFunc("POST /dev/store/{accountID}/events/{event}", func(w http.ResponseWriter, r *http.Request) {
		err := store.ApplyEvent(r.Context(), r.PathValue("accountID"), fakestore.Event(r.PathValue("event")))
		writeStoreResponse(w, struct{}{}, err)
	})
	return nil
}

func writeStoreResponse(w http.ResponseWriter, body any, err error) {
	switch {
	case errors.Is(err, subscription.ErrReceiptInvalid):
		http.Error(w, "store account has no purchase", http.StatusNotFound)
	case err != nil:
		http.Error(w, err.Error(), http.StatusBadRequest)
	default:
		writeJSON(w, body)
	}
}
