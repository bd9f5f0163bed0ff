package input_test

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/test"
)

// request is one call of an operation. values holds its "path", "query" and "body" as JSON trees.
type request struct {
	operationID  string
	method       string
	pathTemplate string
	values       map[string]any
}

func (r request) send(t *testing.T, client *test.Client) test.Response {
	t.Helper()
	path, query := r.pathTemplate, url.Values{}
	for name, value := range r.values["path"].(map[string]any) {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
	}
	for name, value := range r.values["query"].(map[string]any) {
		if value != nil {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return client.SendJSON(t, r.method, path+"?"+query.Encode(), r.values["body"])
}

// buildValidRequests returns one request per operation of openapi.yaml, uploads aside. A parameter or
// property takes its value from examples by name, or else from its schema.
func buildValidRequests(examples map[string]any) []request {
	var requests []request
	for pathTemplate, pathItem := range lo.Must(api.LoadSpec()).Paths.Map() {
		for method, operation := range pathItem.Operations() {
			values := map[string]any{"path": map[string]any{}, "query": map[string]any{}}
			for _, reference := range slices.Concat(pathItem.Parameters, operation.Parameters) {
				if parameters, isSent := values[reference.Value.In].(map[string]any); isSent {
					parameters[reference.Value.Name] = buildValue(reference.Value.Name, reference.Value.Schema.Value, examples)
				}
			}
			if body := operation.RequestBody; body != nil {
				mediaType, isJSON := body.Value.Content["application/json"]
				if !isJSON {
					continue
				}
				values["body"] = buildValue("", mediaType.Schema.Value, examples)
			}
			requests = append(requests, request{operation.OperationID, method, pathTemplate, values})
		}
	}
	slices.SortFunc(requests, func(first, second request) int { return strings.Compare(first.operationID, second.operationID) })
	// A cancelled event would make the later operations refuse before they read their input.
	cancellations, others := lo.FilterReject(requests, func(entry request, _ int) bool { return entry.operationID == "cancelEvent" })
	return append(others, cancellations...)
}

func buildValue(name string, schema *openapi3.Schema, examples map[string]any) any {
	if example, exists := examples[name]; exists {
		return example
	}
	if example, exists := examples[schema.Format]; exists {
		return example
	}
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("string"):
		return "valid text"
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		return lo.FromPtrOr(schema.Max, 1)
	case schema.Type.Is("array"):
		return []any{buildValue(strings.TrimSuffix(name, "s"), schema.Items.Value, examples)}
	}
	object := map[string]any{}
	for _, part := range schema.AllOf {
		maps.Copy(object, buildValue("", part.Value, examples).(map[string]any))
	}
	for propertyName, property := range schema.Properties {
		object[propertyName] = buildValue(propertyName, property.Value, examples)
	}
	return object
}

// replaceEachDescendant returns one copy of tree per descendant, with that descendant set to replacement.
func replaceEachDescendant(tree, replacement any) []any {
	var copies []any
	switch parent := tree.(type) {
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(parent)) {
			for _, child := range append(replaceEachDescendant(parent[key], replacement), replacement) {
				copies = append(copies, lo.Assign(parent, map[string]any{key: child}))
			}
		}
	case []any:
		for _, child := range append(replaceEachDescendant(parent[0], replacement), replacement) {
			copies = append(copies, append([]any{child}, parent[1:]...))
		}
	}
	return copies
}
