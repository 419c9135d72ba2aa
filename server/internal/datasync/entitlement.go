package datasync

import (
	"slices"
	"time"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
	"thenly/server/internal/model"
)

const (
	trialDuration = 14 * 24 * time.Hour
	// gracePeriod is how long after the trial an edit that was made during it is still accepted.
	gracePeriod = 7 * 24 * time.Hour
)

var errTrialExpired = apierror.New(api.APIErrorCodeTrialExpired, "The free trial has ended.")

func checkEntitlement(user *model.User, edits []pendingEdit, now time.Time) error {
	if user.Purchased || user.TrialStartedAt == nil {
		return nil
	}
	trialEnd := user.TrialStartedAt.Add(trialDuration)
	isAfterTrial := func(edit pendingEdit) bool { return edit.Timestamp >= trialEnd.UnixMilli() }
	if now.After(trialEnd.Add(gracePeriod)) || slices.ContainsFunc(edits, isAfterTrial) {
		return errTrialExpired
	}
	return nil
}
