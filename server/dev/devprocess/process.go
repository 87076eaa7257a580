// Package devprocess runs the server as a separate process, so that it can be killed or measured.
package devprocess

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
)

// The packages that BuildBinary can build.
const (
	DevPackage        = "gotjang/server/dev"
	ProductionPackage = "gotjang/server/cmd/gotjang"
)

// BuildBinary compiles packagePath into outputDirectory and returns the binary's path.
func BuildBinary(ctx context.Context, packagePath, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, filepath.Base(packagePath))
	output, err := exec.CommandContext(ctx, "go", "build", "-buildvcs=false", "-o", binaryPath, packagePath).CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build %s: %w: %s", packagePath, err, output)
	}
	return binaryPath, nil
}

// Instance is a running dev server.
type Instance struct {
	URL     string
	command *exec.Cmd
}

// StartInstance starts the dev binary on a free loopback port and waits until it listens. Its rate
// limit is lifted, because all its clients share one address.
func StartInstance(ctx context.Context, binaryPath, databaseURL string) (*Instance, error) {
	command := exec.CommandContext(ctx, binaryPath)
	command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL, "LISTEN_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=info", "RATE_LIMIT_PER_SECOND=1000000")
	command.Stderr = os.Stderr
	logOutput, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}

	for scanner := bufio.NewScanner(logOutput); scanner.Scan(); {
		var record struct{ Msg, Address string }
		if json.Unmarshal(scanner.Bytes(), &record) == nil && record.Msg == "listening" {
			go printErrorRecords(scanner)
			return &Instance{URL: "http://" + record.Address, command: command}, nil
		}
	}
	return nil, errors.Join(errors.New("the server exited before listening"), command.Wait())
}

func printErrorRecords(log *bufio.Scanner) {
	for log.Scan() {
		if bytes.Contains(log.Bytes(), []byte(`"level":"ERROR"`)) {
			fmt.Fprintln(os.Stderr, log.Text())
		}
	}
}

// GetProcessID returns the operating system's ID of the instance.
func (i *Instance) GetProcessID() int {
	return i.command.Process.Pid
}

// Kill ends the process with SIGKILL and waits for it. Repeating it has no effect.
func (i *Instance) Kill() {
	_ = i.command.Process.Kill()
	_ = i.command.Wait()
}
