"""Line normalisation. server/internal/handwriting/normalize.go computes the same values."""

import cv2
import numpy as np
from numpy.typing import NDArray

type GrayImage = NDArray[np.uint8]
type FloatArray = NDArray[np.float32]

LINE_HEIGHT = 32
MARGIN_WIDTH = 8
FRAME_WIDTH = 4
BACKGROUND_WINDOW = 21
MIN_CONTRAST = 0.08
INK_THRESHOLD = 0.12
INK_RANGE = 0.65
MIN_COLUMN_MASS = 0.25
HEIGHT_IN_DEVIATIONS = 9
SMOOTHING_RADIUS_IN_DEVIATIONS = 10
MIN_DEVIATION = 1.0
MAX_CENTERING_PASSES = 4
CONVERGENCE_RATIO = 0.9
PIXELS_PER_CROSSING = 7.3
CROSSING_GAIN = 3
MIN_STRETCH, MAX_STRETCH = 0.8, 2.4
CORE_ROWS = slice(12, 20)


def extract_ink(image: GrayImage) -> FloatArray:
    """Return ink coverage in [0, 1], independent of the lighting and of the pen's darkness."""
    window = (BACKGROUND_WINDOW, BACKGROUND_WINDOW)
    closed = cv2.morphologyEx(image, cv2.MORPH_CLOSE, np.ones(window, np.uint8))
    background = cv2.boxFilter(closed, cv2.CV_32F, window, borderType=cv2.BORDER_REPLICATE)
    darkness = np.maximum(1 - (image + np.float32(1)) / (background + 1), 0)
    peak = float(darkness.max())
    if peak < MIN_CONTRAST:
        return np.zeros(image.shape, np.float32)
    ink_level = cv2.mean(darkness, (darkness > peak / 2).view(np.uint8))[0]
    paper_level = cv2.mean(darkness, (darkness < peak / 4).view(np.uint8))[0]
    contrast = (darkness - paper_level) / (ink_level - paper_level)
    ink: FloatArray = np.clip((contrast - INK_THRESHOLD) / INK_RANGE, 0, 1)
    return ink


def trim_columns(ink: FloatArray) -> FloatArray:
    """Drop the blank columns on both sides."""
    columns = np.flatnonzero(ink.sum(axis=0) > MIN_COLUMN_MASS)
    return ink[:, columns[0] : columns[-1] + 1].copy() if columns.size else ink[:, :0]


def smooth_columns(values: FloatArray, radius: int) -> FloatArray:
    """Apply two moving sums, with zeros outside the array."""
    row = values[None]
    for _ in range(2):
        summed = cv2.boxFilter(
            row, -1, (2 * radius + 1, 1), normalize=False, borderType=cv2.BORDER_CONSTANT
        )
        row = np.asarray(summed, np.float32)
    return np.asarray(row[0])


def find_center_line(ink: FloatArray) -> tuple[FloatArray, float]:
    """Return each column's smoothed ink centroid, and the mean absolute deviation from it."""
    weights = ink * ink
    rows = np.arange(ink.shape[0], dtype=np.float32) + 0.5
    masses, moments = weights.sum(axis=0), rows @ weights
    total_mass = float(masses.sum())

    def measure_deviation(centers: FloatArray) -> float:
        return float(np.vdot(np.abs(rows[:, None] - centers), weights)) / total_mass

    centers = np.full_like(masses, float(moments.sum()) / total_mass)
    deviation = measure_deviation(centers)
    # A slope inflates the deviation and hence the radius, so a sloped line needs several passes.
    for _ in range(MAX_CENTERING_PASSES):
        radius = int(SMOOTHING_RADIUS_IN_DEVIATIONS * deviation) + 1
        residuals = smooth_columns(moments - masses * centers, radius)
        # One more unit of mass leaves the centres of wide gaps where they are.
        centers = centers + residuals / (smooth_columns(masses, radius) + 1)
        previous_deviation, deviation = deviation, measure_deviation(centers)
        if deviation > CONVERGENCE_RATIO * previous_deviation:
            break
    return centers, max(deviation, MIN_DEVIATION)


def straighten_line(ink: FloatArray, centers: FloatArray, band_height: float) -> FloatArray:
    """Area-resample the band around centers to LINE_HEIGHT rows."""
    height, width = ink.shape
    step = band_height / LINE_HEIGHT
    offsets = (np.arange(LINE_HEIGHT + 1, dtype=np.float32) - LINE_HEIGHT / 2) * step
    edges = np.clip(centers + offsets[:, None], 0, height)
    rows = np.minimum(edges.astype(np.int32), height - 1)
    indices = rows * width + np.arange(width, dtype=np.int32)
    remainders = rows.astype(np.float32) + 1 - edges
    integrals = np.cumsum(ink, axis=0).take(indices) - remainders * ink.take(indices)
    return np.asarray(np.diff(integrals, axis=0) / step, np.float32)


def resample_columns(band: FloatArray, output_width: int) -> FloatArray:
    """Area-resample band to output_width columns."""
    width = band.shape[1]
    edges = np.linspace(0, width, output_width + 1, dtype=np.float32)
    columns = np.minimum(edges.astype(np.int32), width - 1)
    remainders = columns.astype(np.float32) + 1 - edges
    integrals = np.cumsum(band, axis=1)[:, columns] - remainders * band[:, columns]
    return np.asarray(np.diff(integrals, axis=1) * (output_width / width), np.float32)


def normalize_line(image: GrayImage) -> FloatArray | None:
    """Return the network's input, about 10 pixels a character, or None if image has no ink."""
    ink = trim_columns(extract_ink(image))
    if ink.size == 0:
        return None
    centers, deviation = find_center_line(ink)
    band_height = HEIGHT_IN_DEVIATIONS * deviation
    band = straighten_line(ink, centers, band_height)
    strokes = np.minimum(CROSSING_GAIN * band[CORE_ROWS], 1)
    rises = np.maximum(np.diff(strokes, axis=1, prepend=np.float32(0)), 0)
    crossing_count = float(rises.sum(axis=1).mean())
    isotropic_width = ink.shape[1] * LINE_HEIGHT / band_height
    stretch = PIXELS_PER_CROSSING * crossing_count / isotropic_width
    width = isotropic_width * min(max(stretch, MIN_STRETCH), MAX_STRETCH)
    resampled = resample_columns(band, (int(width / FRAME_WIDTH) + 1) * FRAME_WIDTH)
    return np.pad(resampled, ((0, 0), (MARGIN_WIDTH, MARGIN_WIDTH)))
