package batch_test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"enedra/server/internal/batch"
)

var errInvalidItem = errors.New("item is invalid")

// submitInOrder submits each of items under one key while the first is still being processed. It
// returns the batches that were processed and the error of each item.
func submitInOrder(t *testing.T, maxBatchSize int, items ...string) (batches [][]string, itemErrors []error) {
	t.Helper()
	var mutex sync.Mutex
	itemErrors = make([]error, len(items))
	synctest.Test(t, func(t *testing.T) {
		batcher := batch.NewBatcher(maxBatchSize, func(_ context.Context, _ string, items []string) error {
			time.Sleep(time.Second)
			mutex.Lock()
			defer mutex.Unlock()
			batches = append(batches, items)
			if slices.Contains(items, "invalid") {
				return errInvalidItem
			}
			return nil
		})
		var group sync.WaitGroup
		for index, item := range items {
			group.Go(func() { itemErrors[index] = batcher.SubmitItem(t.Context(), "key", item) })
			synctest.Wait()
		}
		group.Wait()
	})
	return batches, itemErrors
}

func TestItemsThatArriveDuringABatchFormTheNextOne(t *testing.T) {
	t.Parallel()

	batches, _ := submitInOrder(t, 10, "a", "b", "c")

	assert.Equal(t, [][]string{{"a"}, {"b", "c"}}, batches)
}

func TestFullBatchStartsAnotherOne(t *testing.T) {
	t.Parallel()

	batches, _ := submitInOrder(t, 2, "a", "b", "c", "d")

	assert.Equal(t, [][]string{{"a"}, {"b", "c"}, {"d"}}, batches)
}

func TestOnlyTheFailingItemOfABatchGetsAnError(t *testing.T) {
	t.Parallel()

	_, itemErrors := submitInOrder(t, 10, "a", "b", "invalid", "c")

	assert.Equal(t, []error{nil, nil, errInvalidItem, nil}, itemErrors)
}

func TestItemThatFailedAloneIsNotProcessedAgain(t *testing.T) {
	t.Parallel()

	batches, _ := submitInOrder(t, 10, "invalid")

	assert.Len(t, batches, 1)
}

func TestKeysDoNotWaitForEachOther(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		batcher := batch.NewBatcher(10, func(context.Context, int, []string) error {
			time.Sleep(time.Second)
			return nil
		})
		startTime := time.Now()

		var group sync.WaitGroup
		for key := range 3 {
			group.Go(func() { assert.NoError(t, batcher.SubmitItem(t.Context(), key, "a")) })
		}
		group.Wait()

		assert.Equal(t, time.Second, time.Since(startTime))
	})
}

func TestPanicDoesNotBlockTheKey(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		batcher := batch.NewBatcher(10, func(_ context.Context, _ string, items []string) error {
			if items[0] == "invalid" {
				panic(errInvalidItem)
			}
			return nil
		})
		assert.Panics(t, func() { _ = batcher.SubmitItem(t.Context(), "key", "invalid") })

		assert.NoError(t, batcher.SubmitItem(t.Context(), "key", "a"))
	})
}
