package main

import (
	"bytes"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"
)

// commonFeature holds the document's header, so it is joined first.
const commonFeature = "common.yaml"

// joinFeatures merges every YAML file of features into one document, keeping the order of keys.
func joinFeatures(features fs.FS) ([]byte, error) {
	names, err := fs.Glob(features, "*.yaml")
	if err != nil {
		return nil, err
	}
	names = slices.DeleteFunc(names, func(name string) bool { return name == commonFeature })

	joined := &yaml.Node{Kind: yaml.MappingNode}
	for _, name := range append([]string{commonFeature}, names...) {
		if err := mergeFeature(joined, features, name); err != nil {
			return nil, fmt.Errorf("%s: %w", name, err)
		}
	}

	var output bytes.Buffer
	encoder := yaml.NewEncoder(&output)
	encoder.SetIndent(2)
	if err := encoder.Encode(joined); err != nil {
		return nil, err
	}
	return output.Bytes(), nil
}

func mergeFeature(joined *yaml.Node, features fs.FS, name string) error {
	source, err := fs.ReadFile(features, name)
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(source, &document); err != nil {
		return err
	}
	if len(document.Content) == 0 {
		return nil
	}
	return mergeMapping(joined, document.Content[0], nil)
}

// mergeMapping adds the entries of source to target. Two features may share a section, such as
// components.schemas or one path, but never a definition inside it.
func mergeMapping(target, source *yaml.Node, parentKeys []string) error {
	for entry := range slices.Chunk(source.Content, 2) {
		keys := append(slices.Clone(parentKeys), entry[0].Value)
		existing := findValue(target, entry[0].Value)
		switch {
		case existing == nil:
			target.Content = append(target.Content, entry...)
		case isSection(keys):
			if err := mergeMapping(existing, entry[1], keys); err != nil {
				return err
			}
		default:
			return fmt.Errorf("duplicate definition of %s", strings.Join(keys, "."))
		}
	}
	return nil
}

func isSection(keys []string) bool {
	return len(keys) <= 2 && (keys[0] == "paths" || keys[0] == "components")
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for entry := range slices.Chunk(mapping.Content, 2) {
		if entry[0].Value == key {
			return entry[1]
		}
	}
	return nil
}
