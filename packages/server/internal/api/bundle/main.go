// Command bundle merges the per-feature OpenAPI files of a directory into one document.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

const header = "# Bundled from openapi/*.yaml by `go generate ./...`. Edit those files.\n"

// sharedKeys are the mappings to which several files contribute. Any other repeated key is an error.
var sharedKeys = []string{"paths", "components", "schemas", "parameters"}

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: bundle INPUT_DIRECTORY OUTPUT_FILE")
	}
	if err := writeBundle(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func writeBundle(inputDirectory, outputPath string) error {
	inputPaths, err := filepath.Glob(filepath.Join(inputDirectory, "*.yaml"))
	if err != nil {
		return err
	}
	bundle := &yaml.Node{Kind: yaml.MappingNode}
	for _, inputPath := range inputPaths {
		if err := mergeFile(bundle, inputPath); err != nil {
			return fmt.Errorf("merge path=%s: %w", inputPath, err)
		}
	}
	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile(outputPath, output.Bytes(), 0o644)
}

func mergeFile(bundle *yaml.Node, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(content, &document); err != nil {
		return err
	}
	return mergeMappings(bundle, document.Content[0])
}

// A mapping node's Content alternates keys and values.
func mergeMappings(target, source *yaml.Node) error {
	for pair := range slices.Chunk(source.Content, 2) {
		key, value := pair[0], pair[1]
		existing := findValue(target, key.Value)
		if existing == nil {
			target.Content = append(target.Content, key, value)
			continue
		}
		if !slices.Contains(sharedKeys, key.Value) {
			return fmt.Errorf("duplicate key=%s line=%d", key.Value, key.Line)
		}
		existing.Style = value.Style
		if err := mergeMappings(existing, value); err != nil {
			return err
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for pair := range slices.Chunk(mapping.Content, 2) {
		if pair[0].Value == key {
			return pair[1]
		}
	}
	return nil
}
