"""Synthetic handwriting: text composed glyph by glyph from fonts."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from random import Random

import cv2
import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont

from alphabet import ALPHABET
from normalize import FloatArray, GrayImage

X_HEIGHT = 15
SUPERSAMPLING = 3
CANVAS_HEIGHT = 96
BASELINE = 60
CANVAS_MARGIN = 40
GLYPH_PADDING = 6
SKELETON_PEN_SIZE = 5
# French pupils learn this cursive, so its fonts are sampled more often.
SCHOOL_CURSIVE_NAME = "ecolier"
SCHOOL_CURSIVE_WEIGHT = 6
NEIGHBOR_BITS = np.array([[128, 1, 2], [64, 0, 4], [32, 16, 8]], np.float32)


@dataclass(frozen=True)
class Glyph:
    outline: GrayImage
    skeleton: GrayImage
    left: int
    top: int
    advance: float


@dataclass(frozen=True)
class Font:
    glyphs: dict[str, Glyph]
    sampling_weight: int


@cache
def build_thinning_table(subiteration: int) -> GrayImage:
    """Return, for each 8-neighbourhood, 0 if Zhang-Suen thinning deletes its centre, else 1."""
    table = np.ones(256, np.uint8)
    for code in range(256):
        ring = [(code >> bit) & 1 for bit in range(8)]
        north, east, south, west = ring[::2]
        transition_count = sum(ring[i - 1] < ring[i] for i in range(8))
        if subiteration == 0:
            is_interior = east and south and (north or west)
        else:
            is_interior = north and west and (east or south)
        if 3 <= sum(ring) <= 6 and transition_count == 1 and not is_interior:
            table[code] = 0
    return table


def trace_skeleton(outline: GrayImage) -> GrayImage:
    """Redraw outline with a round pen of constant width, as a ballpoint would."""
    mask = (outline > 100).astype(np.uint8)
    previous_count = -1
    while (pixel_count := cv2.countNonZero(mask)) != previous_count:
        previous_count = pixel_count
        for subiteration in range(2):
            codes = cv2.filter2D(mask, -1, NEIGHBOR_BITS)
            mask &= build_thinning_table(subiteration)[codes.astype(np.uint8)]
    pen = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (SKELETON_PEN_SIZE, SKELETON_PEN_SIZE))
    return np.asarray(cv2.dilate(mask * 255, pen), np.uint8)


def downsample_glyph(image: GrayImage) -> GrayImage:
    scale = 1 / SUPERSAMPLING
    resized = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    return np.asarray(resized, np.uint8)


def render_glyph(face: ImageFont.FreeTypeFont, character: str) -> Glyph:
    left, top, right, bottom = (int(edge) for edge in face.getbbox(character, anchor="ls"))
    left, top = left - GLYPH_PADDING, top - GLYPH_PADDING
    image = Image.new("L", (right - left + GLYPH_PADDING, bottom - top + GLYPH_PADDING))
    ImageDraw.Draw(image).text((-left, -top), character, 255, face, anchor="ls")
    outline = np.asarray(image)
    return Glyph(
        outline=downsample_glyph(outline),
        skeleton=downsample_glyph(trace_skeleton(outline)),
        left=round(left / SUPERSAMPLING),
        top=round(top / SUPERSAMPLING),
        advance=face.getlength(character) / SUPERSAMPLING,
    )


def load_font(path: Path) -> Font:
    """Render the glyphs of ALPHABET that the font has, at a common letter size."""
    probe_size = 100
    probe = ImageFont.truetype(path, probe_size)
    x_height = np.median([-probe.getbbox(letter, anchor="ls")[1] for letter in "aemnou"])
    ascender_height = -probe.getbbox("l", anchor="ls")[1]
    letter_size = max(float(x_height), ascender_height / 2.6)
    face = ImageFont.truetype(path, round(probe_size * X_HEIGHT * SUPERSAMPLING / letter_size))
    code_points = TTFont(path).getBestCmap() or {}
    glyphs = {c: render_glyph(face, c) for c in ALPHABET[1:] if ord(c) in code_points}
    is_school_cursive = SCHOOL_CURSIVE_NAME in path.name.lower()
    return Font(
        glyphs={character: glyph for character, glyph in glyphs.items() if glyph.outline.any()},
        sampling_weight=SCHOOL_CURSIVE_WEIGHT if is_school_cursive else 1,
    )


def choose_glyph(character: str, font: Font, fonts: list[Font], random: Random) -> Glyph:
    while character not in font.glyphs:
        font = random.choice(fonts)
    return font.glyphs[character]


def paste_glyph(canvas: GrayImage, image: GrayImage, left: int, top: int) -> None:
    visible = image[max(-top, 0) :, max(-left, 0) :]
    region = canvas[max(top, 0) :, max(left, 0) :][: visible.shape[0], : visible.shape[1]]
    np.maximum(region, visible[: region.shape[0], : region.shape[1]], out=region)


def render_text(text: str, fonts: list[Font], random: Random) -> FloatArray:
    """Return the ink of text in a random hand: one font, with some glyphs from others."""
    font = random.choices(fonts, [font.sampling_weight for font in fonts])[0]
    substitution_rate = random.choice((0, 0, 0.1, 0.4))
    uses_skeleton = substitution_rate > 0.2 or random.random() < 0.55
    tracking = random.choice((0, 0, random.uniform(-1.5, 3)))
    jitter = random.uniform(0, 0.9)
    space_width = random.uniform(0.55, 1.5) * X_HEIGHT
    canvas = np.zeros((CANVAS_HEIGHT, 2 * CANVAS_MARGIN + 4 * X_HEIGHT * len(text)), np.uint8)
    x, baseline = float(CANVAS_MARGIN), float(BASELINE)
    for character in text:
        if character == " ":
            x += space_width * random.uniform(0.75, 1.3)
            baseline = BASELINE + random.gauss(0, 1.5)
            continue
        source = random.choice(fonts) if random.random() < substitution_rate else font
        glyph = choose_glyph(character, source, fonts, random)
        image = glyph.skeleton if uses_skeleton else glyph.outline
        top = round(baseline + glyph.top + random.gauss(0, jitter))
        paste_glyph(canvas, image, round(x + glyph.left), top)
        x += glyph.advance + tracking + random.gauss(0, jitter)
    return crop_to_ink(canvas)


def crop_to_ink(canvas: GrayImage) -> FloatArray:
    left, top, width, height = cv2.boundingRect(canvas)
    return np.asarray(canvas[top : top + height, left : left + width] / np.float32(255))
