package server_test

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"gotjang/server/dev/apiclient"
	"gotjang/server/internal/api"
)

func createWrongCode(t *testing.T, code string) string {
	t.Helper()
	number, err := strconv.Atoi(code)
	require.NoError(t, err)
	return fmt.Sprintf("%06d", (number+1)%1_000_000)
}

func requireInvalidCode(t *testing.T, phone apiclient.Phone, code string) api.Error {
	t.Helper()
	_, err := phone.Join(t.Context(), code)
	return requireRefusal(t, err, http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode).Body
}

func failAttempts(t *testing.T, phone apiclient.Phone, code string, attemptCount int) {
	t.Helper()
	for range attemptCount {
		requireInvalidCode(t, phone, createWrongCode(t, code))
	}
}

// joinInParallel enters code once from each phone and counts the responses by status.
func joinInParallel(t *testing.T, phones []apiclient.Phone, code string) map[int]int {
	t.Helper()
	errs := make([]error, len(phones))
	var group sync.WaitGroup
	for index, phone := range phones {
		group.Go(func() { _, errs[index] = phone.Join(t.Context(), code) })
	}
	group.Wait()

	countsByStatus := make(map[int]int)
	for _, err := range errs {
		if refusal, isRefusal := errors.AsType[*apiclient.StatusError](err); isRefusal {
			countsByStatus[refusal.Status]++
		} else {
			require.NoError(t, err)
			countsByStatus[http.StatusOK]++
		}
	}
	return countsByStatus
}

func TestJoinGivesEachPhoneItsPartner(t *testing.T) {
	delivery, navigation := signInTwoPhones(t, startInstance(t).Client)

	partner, err := navigation.Join(t.Context(), createCode(t, delivery))

	require.NoError(t, err)
	assert.Equal(t, &api.Partner{
		ID: delivery.Device.ID, Name: delivery.Device.Name, PublicKey: delivery.Device.PublicKey, Role: api.PartnerRoleDelivery,
	}, partner)
	assert.Equal(t, &api.Partner{
		ID: navigation.Device.ID, Name: navigation.Device.Name, PublicKey: navigation.Device.PublicKey, Role: api.PartnerRoleNav,
	}, getPartner(t, delivery))
}

func TestCodeIsStoredAsABcryptHashForFiveMinutes(t *testing.T) {
	phone := signIn(t, startInstance(t).Client, createPremiumSubject())
	code, err := phone.CreateCode(t.Context())
	require.NoError(t, err)

	var bcryptHash []byte
	require.NoError(t, sharedDatabase.Pool.QueryRow(t.Context(),
		"SELECT bcrypt_hash FROM pairing_codes WHERE "+belongsToDevice, phone.Device.ID).Scan(&bcryptHash))
	assert.NoError(t, bcrypt.CompareHashAndPassword(bcryptHash, []byte(code.Code)))
	assert.WithinDuration(t, time.Now().Add(5*time.Minute), code.ExpiresAt, 20*time.Second)
}

func TestCodeIsSingleUseUnderParallelJoins(t *testing.T) {
	server := startInstance(t)
	delivery, first := signInTwoPhones(t, server.Client)
	second := signIn(t, startInstance(t).Client, delivery.Subject)

	countsByStatus := joinInParallel(t, []apiclient.Phone{first, second}, createCode(t, delivery))

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 1}, countsByStatus)
}

func TestExpiredCodeIsRefused(t *testing.T) {
	delivery, navigation := signInTwoPhones(t, startInstance(t).Client)
	code := createCode(t, delivery)

	executeSQL(t, sharedDatabase, "UPDATE pairing_codes SET expires_at = now() WHERE "+belongsToDevice, delivery.Device.ID)

	requireInvalidCode(t, navigation, code)
}

func TestNewCodeInvalidatesTheEarlierOne(t *testing.T) {
	delivery, navigation := signInTwoPhones(t, startInstance(t).Client)
	earlierCode := createCode(t, delivery)
	createCode(t, delivery)

	requireInvalidCode(t, navigation, earlierCode)
}

func TestPhoneCannotPairWithItself(t *testing.T) {
	phone := signIn(t, startInstance(t).Client, createPremiumSubject())

	requireInvalidCode(t, phone, createCode(t, phone))
}

func TestCodeOfAnotherAccountCountsAsAnAttemptAndStaysValid(t *testing.T) {
	server := startInstance(t)
	delivery, navigation := signInTwoPhones(t, server.Client)
	code := createCode(t, delivery)

	_, err := signIn(t, server.Client, createPremiumSubject()).Join(t.Context(), code)

	refusal := requireRefusal(t, err, http.StatusForbidden, api.ErrorCodeDifferentAccount)
	assert.Equal(t, new(4), refusal.Body.RemainingAttemptCount)
	_, err = navigation.Join(t.Context(), code)
	assert.NoError(t, err)
}

func TestFifthFailureLocksTheAccountEvenForTheCorrectCode(t *testing.T) {
	server := startInstance(t)
	delivery, navigation := signInTwoPhones(t, server.Client)
	code := createCode(t, delivery)
	failAttempts(t, navigation, code, 4)

	fifth := requireInvalidCode(t, navigation, createWrongCode(t, code))
	_, err := signIn(t, server.Client, delivery.Subject).Join(t.Context(), code)

	assert.Equal(t, new(0), fifth.RemainingAttemptCount)
	assert.Equal(t, new(600), fifth.RetryAfterSeconds)
	locked := requireRefusal(t, err, http.StatusTooManyRequests, api.ErrorCodePairingLocked)
	assert.InDelta(t, 600, *locked.Body.RetryAfterSeconds, 20)
	assert.Equal(t, strconv.Itoa(*locked.Body.RetryAfterSeconds), locked.Header.Get("Retry-After"))
}

func TestParallelAttemptsAtTwoInstancesShareOneLimit(t *testing.T) {
	delivery, navigation := signInTwoPhones(t, startInstance(t).Client)
	atSecondInstance := navigation.UseInstance(startInstance(t).BaseURL)
	var phones []apiclient.Phone
	for range 10 {
		phones = append(phones, navigation, atSecondInstance)
	}

	countsByStatus := joinInParallel(t, phones, createWrongCode(t, createCode(t, delivery)))

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 5, http.StatusTooManyRequests: 15}, countsByStatus)
}

func TestLockEndsAfterTenMinutes(t *testing.T) {
	delivery, navigation := signInTwoPhones(t, startInstance(t).Client)
	code := createCode(t, delivery)
	failAttempts(t, navigation, code, 5)

	executeSQL(t, sharedDatabase,
		`UPDATE accounts SET last_failed_join_at = last_failed_join_at - interval '10 minutes' WHERE id = $1`,
		delivery.AccountID)

	assert.Equal(t, new(4), requireInvalidCode(t, navigation, createWrongCode(t, code)).RemainingAttemptCount)
}

func TestSuccessResetsTheFailedAttempts(t *testing.T) {
	delivery, navigation := signInTwoPhones(t, startInstance(t).Client)
	code := createCode(t, delivery)
	failAttempts(t, navigation, code, 4)

	_, err := navigation.Join(t.Context(), code)

	require.NoError(t, err)
	assert.Equal(t, new(4), requireInvalidCode(t, navigation, code).RemainingAttemptCount)
}

func TestPairingAgainReplacesThePartnerAndDropsItsJobs(t *testing.T) {
	server := startInstance(t)
	delivery, oldPartner := createPairedPhones(t, server.Client)
	newPartner := signIn(t, server.Client, delivery.Subject)
	pushJob(t, delivery)

	pairPhones(t, delivery, newPartner)

	assert.Equal(t, newPartner.Device.ID, getPartner(t, delivery).ID)
	assert.Nil(t, getPartner(t, oldPartner))
	assert.Empty(t, listJobIDs(t, oldPartner, 0))
	assert.Empty(t, listJobIDs(t, newPartner, 0))
}

func TestEitherPhoneCanUnpair(t *testing.T) {
	delivery, navigation := signInTwoPhones(t, startInstance(t).Client)

	for _, phone := range []apiclient.Phone{delivery, navigation} {
		pairPhones(t, delivery, navigation)
		callDelete(t, phone, "/pairing")

		assert.Nil(t, getPartner(t, delivery))
		assert.Nil(t, getPartner(t, navigation))
	}
}
