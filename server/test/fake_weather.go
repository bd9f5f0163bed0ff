package test

import "enedra/server/internal/clock"

// TODO: implement.
type FakeWeatherSource struct{ Clock clock.Clock }
