package consortium

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"porteira/server/internal/api"
	"porteira/server/internal/apierror"
	"porteira/server/internal/ledger"
)

// settleBids awards the highest bid that can be paid, and marks every other bid as lost.
func (r *drawRun) settleBids() error {
	bidders := r.rankBidders()
	var accountIDs []uuid.UUID
	for _, bidder := range bidders {
		if !bidder.bid.Embedded {
			accountIDs = append(accountIDs, bidder.AccountID)
		}
	}
	locked, err := ledger.LockAccounts(r.tx, accountIDs...)
	if err != nil {
		return err
	}
	for _, bidder := range bidders {
		err := r.awardBid(locked, bidder)
		if err == nil {
			break
		}
		if apierror.FindRefusal(err) == nil {
			return err
		}
		bidder.bid.LossReason = api.BidLossReasonInsufficientBalance
	}
	return r.markLostBids()
}

// rankBidders returns the competing bidders, highest first. The stable sort leaves ties in lottery order.
func (r *drawRun) rankBidders() []*drawEntrant {
	var bidders []*drawEntrant
	for _, entrant := range r.eligibleEntrants {
		if entrant.bid != nil && entrant.DebtCents > 0 {
			bidders = append(bidders, entrant)
		}
	}
	slices.SortStableFunc(bidders, func(first, second *drawEntrant) int { return second.bid.Pct.Cmp(first.bid.Pct) })
	return bidders
}

// awardBid collects a bid and awards its quota. A refused debit changes nothing.
func (r *drawRun) awardBid(locked *ledger.LockedAccounts, bidder *drawEntrant) error {
	quota, err := GetQuota(r.tx, bidder.CustomerID, bidder.QuotaID)
	if err != nil {
		return err
	}
	// Instalments paid since the bid was placed can leave a debt smaller than the bid.
	amountCents := min(bidder.bid.getAmountCents(r.group.Terms), quota.DebtCents)
	if bidder.bid.Embedded {
		err = payFromLetter(r.tx, &quota, amountCents)
	} else {
		err = debitFreeBid(locked, &quota, amountCents)
	}
	if err != nil {
		return err
	}

	letterValueCents := bidder.bid.getLetterValueCents(r.group.Terms, amountCents)
	quota.Status, quota.LetterValueCents, quota.LetterAvailableCents = api.QuotaStatusAwarded, letterValueCents, letterValueCents
	if err := updateQuota(r.tx, &quota); err != nil {
		return err
	}
	r.group, r.draw.WinningBidPct = quota.Group, bidder.bid.Pct
	r.recordAward(bidder, api.DrawAwardKindBid, letterValueCents)
	bidder.bid.Status = api.BidStatusWon
	return r.tx.Select("status").Updates(bidder.bid).Error
}

func debitFreeBid(locked *ledger.LockedAccounts, quota *Quota, amountCents int64) error {
	debit := quota.newMovement(-amountCents, quota.newMessage("transaction.consortium_bid"))
	if _, err := locked.PostEntry(quota.Group.newEntry(debit, quota.Group.splitPayment(quota.getPaidCents(), amountCents))); err != nil {
		return err
	}
	quota.DebtCents -= amountCents
	return nil
}

func (r *drawRun) markLostBids() error {
	bidIDsByReason := map[api.BidLossReason][]uuid.UUID{}
	for _, entrant := range r.entrants {
		if entrant.bid != nil && entrant.bid.Status != api.BidStatusWon {
			entrant.bid.LossReason = cmp.Or(entrant.bid.LossReason, getLossReason(entrant))
			bidIDsByReason[entrant.bid.LossReason] = append(bidIDsByReason[entrant.bid.LossReason], entrant.bid.ID)
		}
	}
	for reason, bidIDs := range bidIDsByReason {
		err := r.tx.Model(&bid{}).Where("id IN ?", bidIDs).Updates(map[string]any{"status": api.BidStatusLost, "loss_reason": reason}).Error
		if err != nil {
			return fmt.Errorf("mark lost bids reason=%s: %w", reason, err)
		}
	}
	return nil
}

func getLossReason(entrant *drawEntrant) api.BidLossReason {
	switch {
	case !entrant.IsEligible:
		return api.BidLossReasonNotEligible
	case entrant.DebtCents == 0:
		return api.BidLossReasonPaidOff
	default:
		return api.BidLossReasonOutbid
	}
}
