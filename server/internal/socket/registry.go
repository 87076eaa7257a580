package socket

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// MaxSocketsPerDevice leaves room for the half-open sockets that a change of network leaves behind.
const MaxSocketsPerDevice = 4

// registry indexes this instance's subscribers by device.
type registry struct {
	mutex       sync.RWMutex
	subscribers map[uuid.UUID][]*subscriber
}

func newRegistry() *registry {
	return &registry{subscribers: make(map[uuid.UUID][]*subscriber)}
}

func (r *registry) add(added *subscriber) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	subscribers := r.subscribers[added.deviceID]
	if len(subscribers) == MaxSocketsPerDevice {
		subscribers[0].cancel(errReplaced)
		subscribers = slices.Delete(subscribers, 0, 1)
	}
	r.subscribers[added.deviceID] = append(subscribers, added)
}

func (r *registry) remove(removed *subscriber) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	remaining := slices.DeleteFunc(r.subscribers[removed.deviceID], func(candidate *subscriber) bool {
		return candidate == removed
	})
	if len(remaining) == 0 {
		delete(r.subscribers, removed.deviceID)
	} else {
		r.subscribers[removed.deviceID] = remaining
	}
}

func (r *registry) listByDevice(deviceID uuid.UUID) []*subscriber {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Clone(r.subscribers[deviceID])
}

func (r *registry) listAll() []*subscriber {
	r.mutex.RLock()
	defer r.mutex.RUnlock()

	all := make([]*subscriber, 0, len(r.subscribers))
	for _, subscribers := range r.subscribers {
		all = append(all, subscribers...)
	}
	return all
}
