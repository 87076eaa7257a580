package addressimport

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
)

const (
	buildingFilePrefix = "match_build_"
	lotFilePrefix      = "match_jibun_"
	fileExtension      = ".txt"
	// The monthly change files, match_build_mod.txt and match_jibun_mod.txt, are not full regions.
	changeFileSuffix = "_mod" + fileExtension
)

// sourceFiles are the paths of one download, sorted by region.
type sourceFiles struct {
	buildingPaths []string
	lotPaths      []string
}

// findSourceFiles fails unless every region in directory has both of its files.
func findSourceFiles(directory string) (sourceFiles, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return sourceFiles{}, err
	}
	buildingRegions := listRegions(entries, buildingFilePrefix)
	lotRegions := listRegions(entries, lotFilePrefix)
	if len(buildingRegions)+len(lotRegions) == 0 {
		return sourceFiles{}, fmt.Errorf("%s has no %s<region>%s; expected the extracted full download of 내비게이션용DB",
			directory, buildingFilePrefix, fileExtension)
	}

	regions := slices.Concat(buildingRegions, lotRegions)
	slices.Sort(regions)
	var files sourceFiles
	for _, region := range slices.Compact(regions) {
		files.buildingPaths = append(files.buildingPaths, filepath.Join(directory, buildingFilePrefix+region))
		files.lotPaths = append(files.lotPaths, filepath.Join(directory, lotFilePrefix+region))
	}
	for _, path := range slices.Concat(files.buildingPaths, files.lotPaths) {
		if _, err := os.Stat(path); err != nil {
			return sourceFiles{}, fmt.Errorf("each region needs a building file and a lot file: %w", err)
		}
	}
	return files, nil
}

// listRegions returns the part of each matching file name that follows prefix.
func listRegions(entries []os.DirEntry, prefix string) []string {
	var regions []string
	for _, entry := range entries {
		name := entry.Name()
		region, hasPrefix := strings.CutPrefix(name, prefix)
		if hasPrefix && strings.HasSuffix(name, fileExtension) && !strings.HasSuffix(name, changeFileSuffix) {
			regions = append(regions, region)
		}
	}
	return regions
}
