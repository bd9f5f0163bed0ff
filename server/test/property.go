package test

import (
	"flag"
	"os"
	"testing"

	"github.com/samber/lo"
	_ "pgregory.net/rapid" // Defines the flags that RunSeededTests sets.
)

// RunSeededTests is the TestMain of a package with property tests. It makes their runs repeatable;
// the flags -rapid.seed and -rapid.checks override its values.
func RunSeededTests(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "2027"))
	lo.Must0(flag.Set("rapid.checks", "20"))
	lo.Must0(flag.Set("rapid.nofailfile", "true"))
	os.Exit(m.Run())
}
