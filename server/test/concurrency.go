package test

import "sync"

// RunConcurrently calls run for every input at the same time and returns the results in input order.
func RunConcurrently[Input, Result any](inputs []Input, run func(Input) Result) []Result {
	results := make([]Result, len(inputs))
	startSignal := make(chan struct{})
	var group sync.WaitGroup
	for index, input := range inputs {
		group.Go(func() {
			<-startSignal
			results[index] = run(input)
		})
	}
	close(startSignal)
	group.Wait()
	return results
}
