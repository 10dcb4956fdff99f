"""Labelled lines of real handwriting."""

import csv
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from alphabet import remove_markup, restrict_to_alphabet
from normalize import FloatArray, GrayImage, extract_ink, find_center_line, trim_columns

# The mean absolute deviation of rendered text, so that augmentation acts alike on both sources.
WORKING_DEVIATION = 5.5
WORKING_HEIGHT = 64
SLANTS = np.linspace(-0.4, 0.8, 13)


@dataclass(frozen=True)
class LabelledLine:
    image: GrayImage
    writer: str
    text: str


def read_labelled_lines(table_path: Path) -> list[LabelledLine]:
    """Read a TSV file with the columns file (relative to table_path), writer and text."""
    with table_path.open(encoding="utf-8", newline="") as table:
        return [
            LabelledLine(
                image=np.asarray(Image.open(table_path.parent / row["file"]).convert("L")),
                writer=row["writer"],
                text=restrict_to_alphabet(remove_markup(row["text"])),
            )
            for row in csv.DictReader(table, delimiter="\t", quoting=csv.QUOTE_NONE)
        ]


def extract_working_ink(image: GrayImage) -> FloatArray:
    """Return the ink of image, straightened and scaled to WORKING_HEIGHT rows."""
    ink = extract_ink(image)
    centers, deviation = find_center_line(ink)
    scale = WORKING_DEVIATION / deviation
    band_height = round(WORKING_HEIGHT / scale)
    source_y = centers + np.arange(band_height, dtype=np.float32)[:, None] - band_height / 2
    source_x = np.tile(np.arange(ink.shape[1], dtype=np.float32), (band_height, 1))
    band = cv2.remap(ink, source_x, source_y, cv2.INTER_LINEAR)
    size = (round(ink.shape[1] * scale), WORKING_HEIGHT)
    resized = np.asarray(cv2.resize(band, size, interpolation=cv2.INTER_AREA), np.float32)
    # Downscaling fades a fine pen, which simulated ruling would then drown.
    stroke_level = np.median(resized[resized > resized.max() / 2])
    return np.asarray(np.minimum(resized / stroke_level, 1), np.float32)


def remove_slant(ink: FloatArray) -> FloatArray:
    """Shear ink until its strokes are upright, so that columns separate its letters."""
    height, width = ink.shape
    shears = (np.array([[1, slant, height * (1 - slant) / 2], [0, 1, 0]]) for slant in SLANTS)
    candidates = (cv2.warpAffine(ink, shear, (width + height, height)) for shear in shears)
    upright = max(candidates, key=lambda candidate: float(np.square(candidate.sum(axis=0)).sum()))
    return trim_columns(np.asarray(upright, np.float32))
