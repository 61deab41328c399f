// Package fakestore simulates an app store with one subscription per store account.
package fakestore

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/subscription"
)

const receiptPrefix = "fake-receipt:"

// Store implements subscription.PurchaseVerifier. An original transaction id is the store account's id.
type Store struct {
	pool *pgxpool.Pool
	now  clock.Clock
}

// Open returns a Store whose state is a table in pool, so purchases survive a server restart.
func Open(ctx context.Context, pool *pgxpool.Pool, now clock.Clock) (*Store, error) {
	_, err := pool.Exec(ctx, "CREATE TABLE IF NOT EXISTS fake_store_accounts (id text PRIMARY KEY, state jsonb NOT NULL)")
	if err != nil {
		return nil, fmt.Errorf("create table fake_store_accounts: %w", err)
	}
	return &Store{pool: pool, now: now}, nil
}

// PurchasePlan starts a period of planID now, replaces any current plan and returns the receipt.
func (s *Store) PurchasePlan(ctx context.Context, accountID string, planID subscription.PlanID) (string, error) {
	if monthCountByPlan[planID] == 0 {
		return "", fmt.Errorf("planID %q is unknown", planID)
	}
	return receiptPrefix + accountID, s.saveState(ctx, accountState{
		Purchase:  subscription.Purchase{OriginalTransactionID: accountID, PlanID: planID, AutoRenews: true},
		StartedAt: s.now().UTC(),
	})
}

// GetReceipt returns the receipt of accountID, or subscription.ErrReceiptInvalid without a purchase.
func (s *Store) GetReceipt(ctx context.Context, accountID string) (string, error) {
	_, err := s.loadState(ctx, accountID)
	return receiptPrefix + accountID, err
}

// ApplyEvent changes the subscription of accountID.
func (s *Store) ApplyEvent(ctx context.Context, accountID string, event Event) error {
	state, err := s.loadState(ctx, accountID)
	if err != nil {
		return err
	}
	if err := state.applyEvent(event, s.now()); err != nil {
		return err
	}
	return s.saveState(ctx, state)
}

// VerifyReceipt returns the current state of the purchase that receipt names.
func (s *Store) VerifyReceipt(ctx context.Context, receipt string) (subscription.Purchase, error) {
	accountID, hasPrefix := strings.CutPrefix(receipt, receiptPrefix)
	if !hasPrefix {
		return subscription.Purchase{}, subscription.ErrReceiptInvalid
	}
	return s.GetPurchase(ctx, accountID)
}

// GetPurchase returns the current state of a purchase.
func (s *Store) GetPurchase(ctx context.Context, originalTransactionID string) (subscription.Purchase, error) {
	state, err := s.loadState(ctx, originalTransactionID)
	return state.Purchase, err
}

func (s *Store) loadState(ctx context.Context, accountID string) (accountState, error) {
	var state accountState
	err := s.pool.QueryRow(ctx, "SELECT state FROM fake_store_accounts WHERE id = $1", accountID).Scan(&state)
	if errors.Is(err, pgx.ErrNoRows) {
		return state, subscription.ErrReceiptInvalid
	}
	if err != nil {
		return state, fmt.Errorf("load state of accountID %q: %w", accountID, err)
	}
	state.applyRenewals(s.now())
	return state, nil
}

func (s *Store) saveState(ctx context.Context, state accountState) error {
	_, err := s.pool.Exec(ctx,
		"INSERT INTO fake_store_accounts (id, state) VALUES ($1, $2) ON CONFLICT (id) DO UPDATE SET state = excluded.state",
		state.OriginalTransactionID, state)
	return err
}
