package grid

import (
	"image"

	"buvard/server/internal/raster"
)

const (
	// tileSide is small enough for even lighting, and large enough to be mostly background.
	tileSide = 64
	// tileReachX and tileReachY are the neighbouring tiles that vote together: about one cell.
	tileReachX = 2
	tileReachY = 1
	// minStrokeContrast is the difference from the background, in grey levels, that is writing.
	minStrokeContrast = 18
	// strokeReach is the distance from the middle of a stroke to the background beside it.
	strokeReach = 4
	// minStrokeEnergy is the summed contrast of the smallest letter.
	minStrokeEnergy = 300
)

// inkLayers holds the strokes of a page under both assumptions, each dark on white.
type inkLayers struct {
	gray, dark, light *image.Gray
}

// tiling cuts a region into tiles of about tileSide.
type tiling struct {
	region                raster.Component
	columnCount, rowCount int
}

// visitSpans calls visit for each part of a run of the region that lies in one tile.
func (t tiling) visitSpans(visit func(tileIndex int, span raster.Run)) {
	bounds := t.region.Bounds
	for _, run := range t.region.Runs {
		firstTile := (run.Y - bounds.Min.Y) * t.rowCount / bounds.Dy() * t.columnCount
		for column := range t.columnCount {
			left := max(run.Left, bounds.Min.X+column*bounds.Dx()/t.columnCount)
			right := min(run.Right, bounds.Min.X+(column+1)*bounds.Dx()/t.columnCount)
			if left < right {
				visit(firstTile+column, raster.Run{Y: run.Y, Left: left, Right: right})
			}
		}
	}
}

// sumAround returns the sum of the values of a tile and of its neighbours.
func (t tiling) sumAround(values []int, tileIndex int) int {
	column, row := tileIndex%t.columnCount, tileIndex/t.columnCount
	sum := 0
	for y := max(row-tileReachY, 0); y <= min(row+tileReachY, t.rowCount-1); y++ {
		for x := max(column-tileReachX, 0); x <= min(column+tileReachX, t.columnCount-1); x++ {
			sum += values[y*t.columnCount+x]
		}
	}
	return sum
}

func getSpan(source *image.Gray, span raster.Run) []uint8 {
	return source.Pix[source.PixOffset(span.Left, span.Y):][:span.Right-span.Left]
}

// extractRegion returns the writing of region, dark on white whatever its polarity, or nil when
// the region is blank.
func (layers inkLayers) extractRegion(region raster.Component) *image.Gray {
	tiles := tiling{region, max(region.Bounds.Dx()/tileSide, 1), max(region.Bounds.Dy()/tileSide, 1)}
	lightExcess, totalEnergy := layers.measureStrokes(tiles)
	if totalEnergy < minStrokeEnergy {
		return nil
	}
	sources := make([]*image.Gray, len(lightExcess))
	for index := range sources {
		sources[index] = layers.dark
		if tiles.sumAround(lightExcess, index) > minStrokeEnergy {
			sources[index] = layers.light
		}
	}
	ink := raster.NewBlankImage(region.Bounds)
	tiles.visitSpans(func(tileIndex int, span raster.Run) {
		copy(getSpan(ink, span), getSpan(sources[tileIndex], span))
	})
	return ink
}

// measureStrokes returns, for each tile, how much its light strokes outweigh its dark ones. A stroke
// differs from the tile's median, unlike the gap between letters, and is thin, unlike a shadow.
func (layers inkLayers) measureStrokes(tiles tiling) (lightExcess []int, totalEnergy int) {
	histograms := make([][256]int32, tiles.columnCount*tiles.rowCount)
	tiles.visitSpans(func(tileIndex int, span raster.Run) {
		for _, value := range getSpan(layers.gray, span) {
			histograms[tileIndex][value]++
		}
	})
	medians := make([]int, len(histograms))
	for index := range histograms {
		medians[index] = findMedianLevel(&histograms[index])
	}
	lightExcess = make([]int, len(histograms))
	tiles.visitSpans(func(tileIndex int, span raster.Run) {
		row := getSpan(layers.gray, span)
		for x := strokeReach; x < len(row)-strokeReach; x++ {
			value, left, right := int(row[x]), int(row[x-strokeReach]), int(row[x+strokeReach])
			if contrast := min(medians[tileIndex], left, right) - value; contrast >= minStrokeContrast {
				lightExcess[tileIndex], totalEnergy = lightExcess[tileIndex]-contrast, totalEnergy+contrast
			} else if contrast := value - max(medians[tileIndex], left, right); contrast >= minStrokeContrast {
				lightExcess[tileIndex], totalEnergy = lightExcess[tileIndex]+contrast, totalEnergy+contrast
			}
		}
	})
	return lightExcess, totalEnergy
}

func findMedianLevel(histogram *[256]int32) int {
	var total, cumulative int32
	for _, count := range histogram {
		total += count
	}
	for level, count := range histogram {
		if cumulative += count; 2*cumulative >= total {
			return level
		}
	}
	return len(histogram) - 1
}
