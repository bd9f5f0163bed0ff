package main

import (
	"context"
	"encoding/json"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/samber/lo"

	"enedra/server/internal/model"
)

// The degrees that 5 meters span in Greece.
const (
	latitudePerUnit  = 0.000045
	longitudePerUnit = 0.000057
)

// offset is a distance east and north of a field's position, in units of 5 meters.
type offset [2]float64

type demoFields struct {
	woods, depot, quarry, ridge model.Field
}

func (s *seeder) createFields(ctx context.Context, owner model.User) demoFields {
	woods := model.Field{Name: "Parnitha Woods", Region: "Attica", Lat: 38.165, Lng: 23.79}
	woods.Boundary = buildPolygon(woods, []offset{
		{-14, 40}, {16, 35}, {18, 12}, {40, 4}, {44, -22}, {14, -19}, {-9, -42}, {-22, -22}, {-41, -20}, {-43, 1}, {-20, 15},
	})
	woods.Parts = []model.FieldPart{
		{Name: "North Forest", Polygon: buildPolygon(woods, []offset{{-14, 40}, {16, 35}, {18, 12}, {0, -2}, {-42, -6}, {-43, 1}, {-20, 15}})},
		{Name: "Village", Polygon: buildPolygon(woods, []offset{{18, 12}, {40, 4}, {44, -22}, {14, -19}, {0, -2}})},
	}
	woods.Hotspots = []model.Hotspot{
		buildHotspot(woods, "Main gate", "parking", offset{-36, -30}),
		buildHotspot(woods, "Base camp", "safe_zone", offset{-24, -14}),
		buildHotspot(woods, "Chrono tent", "chrono", offset{-6, -24}),
	}

	depot := model.Field{Name: "Elefsina Depot", Region: "Attica", Lat: 38.05, Lng: 23.54}
	depot.Boundary = buildPolygon(depot, []offset{{-20, 20}, {4, 22}, {6, 8}, {22, 9}, {24, -18}, {-6, -22}, {-6, -6}, {-22, -8}})
	depot.Parts = []model.FieldPart{
		{Name: "Warehouse", Polygon: buildPolygon(depot, []offset{{6, 8}, {22, 9}, {24, -18}, {-6, -22}, {-6, -6}})},
		{Name: "Yard", Polygon: buildPolygon(depot, []offset{{-20, 20}, {4, 22}, {6, 8}, {-6, -6}, {-22, -8}})},
	}

	quarry := model.Field{Name: "Lavrio Quarry", Region: "Attica", Lat: 37.72, Lng: 24.03}
	quarry.Boundary = buildPolygon(quarry, []offset{
		{-24, 44}, {4, 34}, {38, 42}, {32, 6}, {44, -18}, {14, -24}, {0, -46}, {-24, -30}, {-46, -4}, {-28, 14},
	})

	ridge := model.Field{Name: "Chortiatis Ridge", Region: "Thessaloniki", Lat: 40.59, Lng: 23.1}

	createField := func(field model.Field) model.Field {
		return lo.Must(s.services.Fields.CreateField(ctx, owner.ID, field))
	}
	return demoFields{createField(woods), createField(depot), createField(quarry), createField(ridge)}
}

func buildPolygon(field model.Field, vertices []offset) model.Polygon {
	ring := lo.Map(append(vertices, vertices[0]), func(vertex offset, _ int) orb.Point { return buildPoint(field, vertex) })
	return lo.Must(json.Marshal(geojson.NewGeometry(orb.Polygon{ring})))
}

func buildHotspot(field model.Field, name, hotspotType string, position offset) model.Hotspot {
	point := buildPoint(field, position)
	return model.Hotspot{Name: name, Type: hotspotType, Lat: point.Lat(), Lng: point.Lon()}
}

func buildPoint(field model.Field, position offset) orb.Point {
	return orb.Point{field.Lng + position[0]*longitudePerUnit, field.Lat + position[1]*latitudePerUnit}
}
