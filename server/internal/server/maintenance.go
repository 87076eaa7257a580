package server

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"gotjang/server/internal/logging"
	"gotjang/server/internal/socket"
)

// maintenanceTask is idempotent, because every instance runs it.
type maintenanceTask struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

func listMaintenanceTasks(hub *socket.Hub) []maintenanceTask {
	return []maintenanceTask{
		{"delete expired jobs", time.Minute, hub.Relay.DeleteExpiredJobs},
		{"delete expired codes", time.Minute, hub.Pairings.DeleteExpiredCodes},
		{"delete expired sessions", time.Hour, hub.Accounts.DeleteExpiredSessions},
		{"renew socket leases", socket.LeaseRenewalInterval, hub.RenewLeases},
		{"delete expired socket leases", socket.LeaseRenewalInterval, hub.DeleteExpiredLeases},
	}
}

// startMaintenance runs each task now and then at its interval. The returned function stops the
// tasks and waits for them.
func startMaintenance(ctx context.Context, logger *slog.Logger, tasks []maintenanceTask) (stop func()) {
	scheduler := cron.New()
	for _, task := range tasks {
		job := cron.FuncJob(func() {
			taskContext, cancel := context.WithTimeout(ctx, task.interval)
			defer cancel()
			if err := task.run(taskContext); err != nil && ctx.Err() == nil {
				logger.Error("maintenance failed", "task", task.name, logging.DescribeError(err))
			}
		})
		job.Run()
		scheduler.Schedule(cron.Every(task.interval), job)
	}
	scheduler.Start()
	return func() { <-scheduler.Stop().Done() }
}
