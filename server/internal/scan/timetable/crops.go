package timetable

import (
	"image"

	"golang.org/x/image/draw"

	"buvard/server/internal/raster"
)

// repeatCrop returns crop three times side by side, since a lone letter is often read as nothing.
func repeatCrop(crop *image.Gray) *image.Gray {
	const repeatCount = 3
	repeated := raster.NewBlankImage(image.Rect(0, 0, repeatCount*crop.Rect.Dx(), crop.Rect.Dy()))
	for index := range repeatCount {
		draw.Copy(repeated, image.Pt(index*crop.Rect.Dx(), 0), crop, crop.Rect, draw.Src, nil)
	}
	return repeated
}

// trimTicks returns crop without the dash that ties a time label to its row, on its right.
func trimTicks(crop *image.Gray) *image.Gray {
	const inkLevel, minTickLength, margin = 140, 6, 2
	width, height := crop.Rect.Dx(), crop.Rect.Dy()
	hasInkOffMiddle := func(x int) bool {
		for y := range height {
			if 6*computeDistance(2*y+1, height) > 2*height && crop.GrayAt(x, y).Y < inkLevel {
				return true
			}
		}
		return false
	}
	right := width
	for right > height && !hasInkOffMiddle(right-1) {
		right--
	}
	if width-right < minTickLength || width-right > 2*height || height > maxSmallPrintHeight+minTickLength {
		return crop
	}
	trimmed := raster.NewBlankImage(image.Rect(0, 0, right+2*margin, height))
	draw.Copy(trimmed, image.Point{}, crop, image.Rect(0, 0, right+margin, height), draw.Src, nil)
	return trimmed
}

// listVariants returns the altered crops of a second reading. A long line gets one only: it costs
// more, and a subject is matched despite a few wrong letters.
func listVariants(crop *image.Gray) []*image.Gray {
	const maxShortElongation = 5
	thinned := thinStrokes(crop)
	if crop.Rect.Dx() > maxShortElongation*crop.Rect.Dy() {
		return []*image.Gray{padCrop(thinned)}
	}
	return []*image.Gray{widenCrop(thinned), padCrop(thinned)}
}

// thinStrokes lightens the grey fringe of the strokes, which fills the loops of blurred letters.
func thinStrokes(crop *image.Gray) *image.Gray {
	thinned := raster.InvertGray(crop)
	for index, darkness := range thinned.Pix {
		thinned.Pix[index] = ^uint8(int(darkness) * int(darkness) / 0xff)
	}
	return thinned
}

func widenCrop(crop *image.Gray) *image.Gray {
	widened := image.NewGray(image.Rect(0, 0, crop.Rect.Dx()*5/2, crop.Rect.Dy()*2))
	draw.CatmullRom.Scale(widened, widened.Rect, crop, crop.Rect, draw.Src, nil)
	return widened
}

func padCrop(crop *image.Gray) *image.Gray {
	margin := crop.Rect.Dy() / 5
	padded := raster.NewBlankImage(image.Rect(0, 0, crop.Rect.Dx()+2*margin, crop.Rect.Dy()+2*margin))
	draw.Draw(padded, padded.Rect.Inset(margin), crop, crop.Rect.Min, draw.Src)
	return padded
}
