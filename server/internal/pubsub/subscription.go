package pubsub

import (
	"fmt"
	"sync"

	"github.com/google/uuid"
)

// MaxSubscriptionCount bounds one user's subscriptions, and so their sockets, on one instance.
const MaxSubscriptionCount = 32

// ErrTooManySubscriptions is returned past MaxSubscriptionCount.
var ErrTooManySubscriptions = fmt.Errorf("user already has %d subscriptions", MaxSubscriptionCount)

// Subscription receives the events of one user.
type Subscription struct {
	userID      uuid.UUID
	versions    chan int64
	sessionEnds chan struct{}
}

// Versions returns the channel of the user's new versions. It keeps only the highest unread one,
// so a slow reader delays nobody.
func (s *Subscription) Versions() <-chan int64 { return s.versions }

// SessionEnds returns a channel that receives when any of the user's sessions ends.
func (s *Subscription) SessionEnds() <-chan struct{} { return s.sessionEnds }

// sendVersion never blocks, because it empties the buffer and the registry's mutex excludes other
// senders.
func (s *Subscription) sendVersion(version int64) {
	select {
	case unreadVersion := <-s.versions:
		version = max(version, unreadVersion)
	default:
	}
	s.versions <- version
}

func (s *Subscription) sendSessionEnd() {
	select {
	case s.sessionEnds <- struct{}{}:
	default:
	}
}

// registry holds the subscriptions of one server instance.
type registry struct {
	mutex         sync.Mutex
	subscriptions map[uuid.UUID]map[*Subscription]struct{}
}

func (r *registry) add(userID uuid.UUID) (*Subscription, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if len(r.subscriptions[userID]) >= MaxSubscriptionCount {
		return nil, ErrTooManySubscriptions
	}
	if r.subscriptions[userID] == nil {
		r.subscriptions[userID] = map[*Subscription]struct{}{}
	}
	subscription := &Subscription{userID: userID, versions: make(chan int64, 1), sessionEnds: make(chan struct{}, 1)}
	r.subscriptions[userID][subscription] = struct{}{}
	return subscription, nil
}

func (r *registry) remove(subscription *Subscription) {
	userID := subscription.userID
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.subscriptions[userID], subscription)
	if len(r.subscriptions[userID]) == 0 {
		delete(r.subscriptions, userID)
	}
}

func (r *registry) deliver(delivered event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for subscription := range r.subscriptions[delivered.UserID] {
		if delivered.IsSessionEnd {
			subscription.sendSessionEnd()
		} else {
			subscription.sendVersion(delivered.Version)
		}
	}
}
