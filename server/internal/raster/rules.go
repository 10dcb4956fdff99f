package raster

import "image"

const (
	// A straight stroke longer than twice its radius is a rule. The vertical one is longer, because
	// capitals in French cursive are three lines high.
	horizontalRuleRadius = 36
	verticalRuleRadius   = 50
	// ruleTolerance is how far, in pixels, a rule may stray from a straight line.
	ruleTolerance = 1
	// A rule is bare where nothing within bareRuleRadius is much darker. That stretch vouches for
	// the rule up to bareRuleReach away.
	bareRuleRadius = 5
	bareRuleReach  = 250
	// maxFaintRuleDarkness is the darkness above which a rule hides the strokes that cross it.
	maxFaintRuleDarkness = 110
	// maxRuleRadius is half of the thickest rule. The stem of a large day number is thicker.
	maxRuleRadius = 5
	// crossingRadius is half of the thickest rule across which a stroke is restored.
	crossingRadius = 3
)

// RemoveRules returns ink without its long horizontal and vertical lines: ruled, squared and Seyès
// paper, table borders and printed underlines. Strokes that cross a line are kept.
func RemoveRules(ink *image.Gray) *image.Gray {
	darkestNearby := erodeGray(ink, bareRuleRadius, bareRuleRadius)
	horizontal := findRules(ink, darkestNearby, image.Pt(1, 0), horizontalRuleRadius)
	vertical := findRules(ink, darkestNearby, image.Pt(0, 1), verticalRuleRadius)
	cleaned := cloneGray(ink)
	thickStrokes := erodeGray(dilateGray(ink, maxRuleRadius, maxRuleRadius), maxRuleRadius+2, maxRuleRadius+2)
	for index, value := range cleaned.Pix {
		if thickStrokes.Pix[index] < white-maxFaintRuleDarkness {
			horizontal.Pix[index] = white
			continue
		}
		// Ink on a rule multiplies their transmittances, so a division takes the rule out.
		if rule := int(min(horizontal.Pix[index], vertical.Pix[index])); rule <= int(value) {
			cleaned.Pix[index] = white
		} else {
			cleaned.Pix[index] = uint8(int(value) * white / rule)
		}
	}
	restoreCrossings(cleaned, ink, horizontal)
	cleaned.Rect = ink.Rect
	return cleaned
}

// findRules returns the straight strokes that run along direction, a unit vector. The serifs of
// blurred print also form such strokes, so a rule counts only if a stretch of it lies bare nearby.
func findRules(ink, darkestNearby *image.Gray, direction image.Point, radius int) *image.Gray {
	const noiseDarkness = 16
	thickened := erodeGray(ink, ruleTolerance*direction.Y, ruleTolerance*direction.X)
	rules := CloseGray(thickened, radius*direction.X, radius*direction.Y)
	bareRules := cloneGray(rules)
	for index, level := range rules.Pix {
		if white-int(darkestNearby.Pix[index]) > 3*(white-int(level))/2+noiseDarkness {
			bareRules.Pix[index] = white
		}
	}
	keepMaximum(rules.Pix, erodeGray(bareRules, bareRuleReach*direction.X, bareRuleReach*direction.Y).Pix)
	return rules
}

// restoreCrossings redraws the strokes that have ink both above and below a dark horizontal rule.
func restoreCrossings(cleaned, ink, horizontalRules *image.Gray) {
	bridged := openGray(cleaned, 0, crossingRadius)
	for y := range cleaned.Rect.Dy() {
		row, inkRow, bridgedRow := getRow(cleaned, y), getRow(ink, y), getRow(bridged, y)
		for x, rule := range getRow(horizontalRules, y) {
			if rule < white-maxFaintRuleDarkness {
				row[x] = max(bridgedRow[x], inkRow[x])
			}
		}
	}
}
