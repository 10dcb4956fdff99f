package raster

import (
	"image"
	"image/color"

	"github.com/disintegration/imaging"
)

const (
	// pageSide is the length, in page pixels, of the photo's long side. Every length in pixels in
	// this package assumes that scale.
	pageSide = 2000
	// maxPhotoSide is the size above which a photo is shrunk first, since the warp does not filter.
	maxPhotoSide = 2400
	// minPhotoSide is the size under which a photo is padded, so that every filter window fits.
	minPhotoSide = 32
	// thumbnailSide is the approximate size at which the geometry is estimated.
	thumbnailSide = 800
	// maxPageReach bounds the page around the centre of the photo, in halves of pageSide.
	maxPageReach = 1.3
)

// Page is a document seen from the front. Its images have the same size and the origin (0, 0).
type Page struct {
	// Gray is the brightness of the page, shadows and fills included.
	Gray *image.Gray
	// Ink holds only strokes and rules, dark on white, whatever their colours in the photo.
	Ink *image.Gray

	photo        *image.NRGBA
	quarterTurns int
	toPhoto      homography
}

// BoundingBox locates an area of the uploaded photo, in fractions of its width and height.
type BoundingBox struct {
	X, Y, Width, Height float64
}

// NewPage finds the sheet in photo and corrects its perspective and lighting. The result may still
// be sideways or upside down: see Rotate.
func NewPage(photo image.Image) *Page {
	fitted := imaging.Fit(photo, maxPhotoSide, maxPhotoSide, imaging.Linear)
	if size := fitted.Rect.Size(); min(size.X, size.Y) < minPhotoSide {
		canvas := imaging.New(max(size.X, minPhotoSide), max(size.Y, minPhotoSide), color.White)
		fitted = imaging.PasteCenter(canvas, fitted)
	}
	return flattenPhoto(fitted, 0)
}

// Rotate returns the page turned counter-clockwise. It starts again from the turned photo, so
// that the result does not depend on how the phone was held.
func (page *Page) Rotate(quarterTurns int) *Page {
	photo := page.photo
	for range quarterTurns {
		photo = imaging.Rotate90(photo)
	}
	return flattenPhoto(photo, (page.quarterTurns+quarterTurns)%4)
}

func flattenPhoto(photo *image.NRGBA, quarterTurns int) *Page {
	gray := convertToGray(photo)
	width, height := float64(gray.Rect.Dx()), float64(gray.Rect.Dy())
	shrinkFactor := max(1, int(max(width, height)/thumbnailSide+0.5))
	thumbnail := shrinkGray(gray, shrinkFactor)

	// Flat coordinates are page pixels, with the origin at the centre of the photo.
	flatToPhoto := newScaling(max(width, height)/2, width/2, height/2).
		compose(estimatePerspective(thumbnail)).
		compose(newScaling(2.0/pageSide, 0, 0))
	const reach = maxPageReach * pageSide / 2
	extent := flatToPhoto.invert().mapRectangle(gray.Rect).Intersect(image.Rect(-reach, -reach, reach, reach))

	const previewScale = float64(pageSide) / thumbnailSide
	previewToFlat := newScaling(previewScale, float64(extent.Min.X), float64(extent.Min.Y))
	previewToThumbnail := newScaling(1/float64(shrinkFactor), 0, 0).compose(flatToPhoto).compose(previewToFlat)
	preview := warpGray(thumbnail, previewToThumbnail, extent.Size().Mul(thumbnailSide).Div(pageSide))
	paper := previewToFlat.mapRectangle(findPaper(preview))

	page := &Page{photo: photo, quarterTurns: quarterTurns}
	page.toPhoto = flatToPhoto.compose(newScaling(1, float64(paper.Min.X), float64(paper.Min.Y)))
	page.Gray = warpGray(gray, page.toPhoto, paper.Size())
	page.Ink = extractInk(page.Gray)
	page.eraseInkOutsidePhoto()
	return page
}

// eraseInkOutsidePhoto removes the streaks that the warp draws beyond the photo's border.
func (page *Page) eraseInkOutsidePhoto() {
	for y := range page.Ink.Rect.Dy() {
		row := getRow(page.Ink, y)
		for x := 0; x < len(row) && !page.findPhotoPixel(x, y).In(page.photo.Rect); x++ {
			row[x] = white
		}
		for x := len(row) - 1; x >= 0 && !page.findPhotoPixel(x, y).In(page.photo.Rect); x-- {
			row[x] = white
		}
	}
}

func (page *Page) findPhotoPixel(x, y int) image.Point {
	photoX, photoY := page.toPhoto.apply(float64(x)+0.5, float64(y)+0.5)
	return image.Pt(int(photoX), int(photoY))
}

// ColorAt returns the colour of the photo at a page pixel, or transparent black outside the photo.
func (page *Page) ColorAt(x, y int) color.RGBA {
	pixel := page.findPhotoPixel(x, y)
	return color.RGBA(page.photo.NRGBAAt(pixel.X, pixel.Y))
}

// LocateInPhoto returns the box of the uploaded photo that contains an area of the page.
func (page *Page) LocateInPhoto(area image.Rectangle) BoundingBox {
	bounds := page.toPhoto.mapRectangle(area).Intersect(page.photo.Rect)
	size := page.photo.Rect.Size()
	for range page.quarterTurns {
		bounds = image.Rect(size.Y-bounds.Max.Y, bounds.Min.X, size.Y-bounds.Min.Y, bounds.Max.X)
		size = image.Pt(size.Y, size.X)
	}
	return BoundingBox{
		X:      float64(bounds.Min.X) / float64(size.X),
		Y:      float64(bounds.Min.Y) / float64(size.Y),
		Width:  float64(bounds.Dx()) / float64(size.X),
		Height: float64(bounds.Dy()) / float64(size.Y),
	}
}
