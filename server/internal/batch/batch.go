// Package batch merges concurrent calls that would otherwise wait for the same lock one by one.
package batch

import (
	"context"
	"sync"
)

// ProcessFunc handles items, which are in their order of arrival. It must be idempotent.
type ProcessFunc[Key comparable, Item any] func(ctx context.Context, key Key, items []Item) error

// Batcher processes one batch per key at a time. Items that arrive meanwhile form the next batch, so
// an item that arrives alone waits for nothing.
type Batcher[Key comparable, Item any] struct {
	maxBatchSize int
	process      ProcessFunc[Key, Item]
	// mutex guards lastBatches, and the items and isStarted of each batch.
	mutex       sync.Mutex
	lastBatches map[Key]*batch[Item]
}

type batch[Item any] struct {
	items        []Item
	isStarted    bool
	hasSucceeded bool
	done         chan struct{}
}

// NewBatcher returns a Batcher that passes at most maxBatchSize items to each call of process.
func NewBatcher[Key comparable, Item any](maxBatchSize int, process ProcessFunc[Key, Item]) *Batcher[Key, Item] {
	return &Batcher[Key, Item]{maxBatchSize: maxBatchSize, process: process, lastBatches: map[Key]*batch[Item]{}}
}

// SubmitItem returns once item is processed. When a batch of several items fails, each one is
// processed again alone, so that no caller receives the error of another.
func (b *Batcher[Key, Item]) SubmitItem(ctx context.Context, key Key, item Item) error {
	joinedBatch, lastBatch := b.appendItem(key, item)
	if isNewBatch := joinedBatch != lastBatch; isNewBatch {
		if lastBatch != nil {
			<-lastBatch.done
		}
		err := b.processBatch(ctx, key, joinedBatch)
		if len(joinedBatch.items) == 1 {
			return err
		}
	}
	<-joinedBatch.done
	if joinedBatch.hasSucceeded {
		return nil
	}
	return b.process(ctx, key, []Item{item})
}

// appendItem adds item to lastBatch, the latest unfinished batch of key, or else to a new batch.
func (b *Batcher[Key, Item]) appendItem(key Key, item Item) (joinedBatch, lastBatch *batch[Item]) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	lastBatch = b.lastBatches[key]
	if lastBatch == nil || lastBatch.isStarted || len(lastBatch.items) == b.maxBatchSize {
		b.lastBatches[key] = &batch[Item]{done: make(chan struct{})}
	}
	joinedBatch = b.lastBatches[key]
	joinedBatch.items = append(joinedBatch.items, item)
	return joinedBatch, lastBatch
}

func (b *Batcher[Key, Item]) processBatch(ctx context.Context, key Key, current *batch[Item]) error {
	b.mutex.Lock()
	current.isStarted = true
	b.mutex.Unlock()
	defer b.finishBatch(key, current)
	err := b.process(ctx, key, current.items)
	current.hasSucceeded = err == nil
	return err
}

func (b *Batcher[Key, Item]) finishBatch(key Key, current *batch[Item]) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.lastBatches[key] == current {
		delete(b.lastBatches, key)
	}
	close(current.done)
}
