package server_test

import (
	"context"
	"math/rand/v2"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/devdb"
	"gotjang/server/dev/devprocess"
	"gotjang/server/dev/testdb"
	"gotjang/server/internal/api"
)

const (
	faultUpdateCount = 1000
	// One fault starts at each multiple of this many updates.
	faultInterval    = 40
	faultTestTimeout = 3 * time.Minute
	retryDelay       = 10 * time.Millisecond
)

// cluster is two server processes that share a database.
type cluster struct {
	binaryPath string
	database   *devdb.Temporary
	instances  [2]atomic.Pointer[devprocess.Instance]
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	binaryPath, err := devprocess.BuildBinary(t.Context(), devprocess.DevPackage, t.TempDir())
	require.NoError(t, err)
	c := &cluster{binaryPath: binaryPath, database: testdb.Create(t)}
	for index := range c.instances {
		c.startInstance(t, index)
	}
	return c
}

func (c *cluster) startInstance(t *testing.T, index int) {
	t.Helper()
	started, err := devprocess.StartInstance(t.Context(), c.binaryPath, c.database.URL)
	require.NoError(t, err)
	t.Cleanup(started.Kill)
	c.instances[index].Store(started)
}

func (c *cluster) pickURL() string {
	return c.instances[rand.IntN(len(c.instances))].Load().URL
}

// retryUntilSuccess calls a random instance until one accepts the call or ctx ends.
func (c *cluster) retryUntilSuccess(ctx context.Context, phone apiclient.Phone, call func(apiclient.Phone) error) {
	for ctx.Err() == nil && call(phone.UseInstance(c.pickURL())) != nil {
		time.Sleep(retryDelay)
	}
}

// sendUpdates pushes the numbers 0 to faultUpdateCount-1 and signals when a fault is due. It repeats
// every tenth push, as a phone does when a response is lost.
func (c *cluster) sendUpdates(ctx context.Context, delivery apiclient.Phone, faultSignals chan<- struct{}) {
	defer close(faultSignals)
	for number := range faultUpdateCount {
		if number%faultInterval == 0 {
			faultSignals <- struct{}{}
		}
		job := api.PushRequest{ID: uuid.New(), Ciphertext: []byte(strconv.Itoa(number))}
		push := func(phone apiclient.Phone) error {
			_, err := phone.PushJob(ctx, job)
			return err
		}
		c.retryUntilSuccess(ctx, delivery, push)
		if number%10 == 0 {
			c.retryUntilSuccess(ctx, delivery, push)
		}
	}
}

// receiver applies every job that it receives, without removing duplicates. Because it acknowledges
// each job before it reconnects, any duplicate is the server's fault.
type receiver struct {
	phone           apiclient.Phone
	socket          atomic.Pointer[apiclient.Socket]
	connectionCount int
	appliedUpdates  []string
}

func (r *receiver) receiveUpdates(ctx context.Context, c *cluster) {
	c.retryUntilSuccess(ctx, r.phone, func(phone apiclient.Phone) error {
		socket, err := phone.OpenSocket(ctx)
		if err != nil {
			return err
		}
		defer socket.Close()
		r.socket.Store(&socket)
		r.connectionCount++

		for len(r.appliedUpdates) < faultUpdateCount {
			message, err := socket.ReadUntil("job", waitTimeout)
			if err != nil {
				return err
			}
			r.appliedUpdates = append(r.appliedUpdates, string(message.Job.Ciphertext))
			c.retryUntilSuccess(ctx, r.phone, func(phone apiclient.Phone) error {
				return phone.AcknowledgeJob(ctx, message.Job.ID)
			})
		}
		return nil
	})
}

func (r *receiver) dropSocket() {
	if socket := r.socket.Load(); socket != nil {
		_ = socket.Close()
	}
}

func listFaults(t *testing.T, c *cluster, navigation *receiver) []func() {
	restartInstance := func(index int) func() {
		return func() {
			c.instances[index].Load().Kill()
			c.startInstance(t, index)
		}
	}
	dropDatabaseConnections := func() {
		c.database.Pool.Reset()
		executeSQL(t, c.database, `
			SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`)
	}
	return []func(){
		restartInstance(0), navigation.dropSocket, dropDatabaseConnections,
		restartInstance(1), func() { terminateListeners(t, c.database) },
	}
}

func TestRelayKeepsEveryUpdateInOrderUnderFaults(t *testing.T) {
	c := startCluster(t)
	delivery, navigationPhone := createPairedPhones(t, apiclient.NewClient(c.pickURL()))
	navigation := &receiver{phone: navigationPhone}
	ctx, cancel := context.WithTimeout(t.Context(), faultTestTimeout)
	defer cancel()

	faultSignals := make(chan struct{})
	var phones sync.WaitGroup
	phones.Go(func() { c.sendUpdates(ctx, delivery, faultSignals) })
	phones.Go(func() { navigation.receiveUpdates(ctx, c) })
	faults := listFaults(t, c, navigation)
	faultCount := 0
	for range faultSignals {
		faults[faultCount%len(faults)]()
		faultCount++
	}
	phones.Wait()

	expectedUpdates := make([]string, faultUpdateCount)
	for number := range expectedUpdates {
		expectedUpdates[number] = strconv.Itoa(number)
	}
	assert.Equal(t, expectedUpdates, navigation.appliedUpdates)
	assert.Zero(t, countRows(t, c.database, "relay_jobs"))
	assert.Greater(t, navigation.connectionCount, 1)
	t.Logf("%d faults, %d socket connections", faultCount, navigation.connectionCount)
}
