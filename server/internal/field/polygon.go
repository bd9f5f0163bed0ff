package field

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/samber/lo"
)

// unitsPerDegree rounds coordinates to about 1 cm. With integers the orientation tests are exact,
// so they agree with the app's.
const unitsPerDegree = 1e7

var worldBound = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

type gridPoint struct{ x, y int64 }

type segment struct{ start, end gridPoint }

// findRingViolation returns the reason why ring is not a simple polygon, or "" when it is one.
// Consecutive equal positions count as one vertex.
func findRingViolation(ring orb.Ring) string {
	if !ring.Closed() {
		return "not_closed"
	}
	if !lo.EveryBy(ring, worldBound.Contains) {
		return "out_of_range"
	}
	edges := listEdges(ring)
	isCollinear := func(edge segment) bool { return edges[0].getOrientation(edge.end) == 0 }
	if lo.EveryBy(edges, isCollinear) {
		return "degenerate"
	}
	if hasIntersectingEdges(edges) {
		return "self_intersecting"
	}
	return ""
}

func listEdges(ring orb.Ring) []segment {
	points := slices.Compact(lo.Map(ring, func(point orb.Point, _ int) gridPoint {
		return gridPoint{int64(math.Round(point.X() * unitsPerDegree)), int64(math.Round(point.Y() * unitsPerDegree))}
	}))
	return lo.Map(points[1:], func(end gridPoint, index int) segment { return segment{points[index], end} })
}

func hasIntersectingEdges(edges []segment) bool {
	for firstIndex, first := range edges {
		for secondIndex := firstIndex + 2; secondIndex < len(edges); secondIndex++ {
			areAdjacent := firstIndex == 0 && secondIndex == len(edges)-1
			if !areAdjacent && first.intersects(edges[secondIndex]) {
				return true
			}
		}
	}
	return false
}

// intersects reports whether s and other cross or touch.
func (s segment) intersects(other segment) bool {
	return s.straddles(other) && other.straddles(s) &&
		rangesOverlap(s.start.x, s.end.x, other.start.x, other.end.x) &&
		rangesOverlap(s.start.y, s.end.y, other.start.y, other.end.y)
}

// straddles reports whether s has a point on the line through other.
func (s segment) straddles(other segment) bool {
	return other.getOrientation(s.start)*other.getOrientation(s.end) <= 0
}

// getOrientation returns 1 when point is left of the line through s, -1 when right and 0 when on it.
func (s segment) getOrientation(point gridPoint) int {
	return cmp.Compare((s.end.x-s.start.x)*(point.y-s.start.y), (s.end.y-s.start.y)*(point.x-s.start.x))
}

func rangesOverlap(firstStart, firstEnd, secondStart, secondEnd int64) bool {
	return min(firstStart, firstEnd) <= max(secondStart, secondEnd) &&
		min(secondStart, secondEnd) <= max(firstStart, firstEnd)
}
