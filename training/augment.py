"""Turns clean ink into a simulated crop of a photographed page."""

from random import Random

import cv2
import numpy as np

from normalize import FloatArray, GrayImage

PADDING = 8
# Random fields are sliced from one table, which is much faster than sampling them per line.
NOISE = np.random.default_rng(0).standard_normal((512, 4096), np.float32)


def sample_noise(height: int, width: int, random: Random) -> FloatArray:
    top = random.randrange(NOISE.shape[0] - height)
    left = random.randrange(NOISE.shape[1] - width)
    return NOISE[top : top + height, left : left + width]


def sample_smooth_field(height: int, width: int, cell_size: float, random: Random) -> FloatArray:
    grid = sample_noise(int(height / cell_size) + 2, int(width / cell_size) + 2, random)
    return np.asarray(cv2.resize(grid, (width, height)), np.float32)


def warp_ink(ink: FloatArray, random: Random) -> FloatArray:
    """Apply slant, slope, a varying letter size and an elastic distortion."""
    slant = random.gauss(0, 0.2)
    slope = random.gauss(0, min(0.03, 4 / ink.shape[1]))
    height = ink.shape[0] + 2 * PADDING + int(abs(slope) * ink.shape[1])
    width = ink.shape[1] + 2 * PADDING + int(abs(slant) * ink.shape[0])
    x = np.arange(width, dtype=np.float32)[None] - width / 2
    y = np.arange(height, dtype=np.float32)[:, None] - height / 2
    sizes = 1 + 0.09 * sample_smooth_field(1, width, 30, random)
    slants = slant + 0.08 * sample_smooth_field(1, width, 40, random)
    cell_size = random.uniform(8, 20)
    amplitude = cell_size * random.uniform(0.02, 0.1)
    source_x = x + ink.shape[1] / 2 + slants * y
    source_y = y * sizes + (slope * x + ink.shape[0] / 2)
    source_x += amplitude * sample_smooth_field(height, width, cell_size, random)
    source_y += amplitude * sample_smooth_field(height, width, cell_size, random)
    return np.asarray(cv2.remap(ink, source_x, source_y, cv2.INTER_LINEAR), np.float32)


def vary_stroke_width(ink: FloatArray, random: Random) -> FloatArray:
    if random.random() < 0.2:
        kernel = np.ones((random.randint(1, 2), 2), np.uint8)
        return np.asarray(cv2.dilate(ink, kernel), np.float32)
    return ink


def add_ruling(ink: FloatArray, random: Random) -> FloatArray:
    """Add lined or Seyès ruling, whole or as the remnants that its removal leaves."""
    height, width = ink.shape
    ruling = np.zeros_like(ink)
    spacing = random.choice((random.randint(9, 17), random.randint(40, 70)))
    ruling[random.randrange(spacing) :: spacing] = 1
    if spacing < 20:
        ruling[:, random.randrange(4 * spacing) :: 4 * spacing] = 1
    if random.random() < 0.2:
        return ink * (1 - ruling * random.uniform(0.4, 1))
    if random.random() < 0.5:
        ruling *= np.clip(sample_smooth_field(height, width, 15, random), 0, 1)
    return np.asarray(np.maximum(ink, ruling * random.uniform(0.08, 0.4)), np.float32)


def add_underline(ink: FloatArray, random: Random) -> None:
    cumulative_mass = np.cumsum(ink.sum(axis=1))
    row = int(np.searchsorted(cumulative_mass, 0.92 * cumulative_mass[-1])) + random.randint(2, 8)
    end = (min(ink.shape[1], random.randint(60, 250)), row + random.randint(-2, 2))
    cv2.line(ink, (random.randint(0, 2 * PADDING), row), end, (random.uniform(0.6, 1),))


def add_neighbor_strokes(ink: FloatArray, random: Random) -> FloatArray:
    """Add the descenders of a line above, or the ascenders of a line below."""
    height, width = ink.shape
    shifted = np.roll(ink, random.randrange(width), axis=1)
    overlap = int(height * random.uniform(0.2, 0.38))
    output = ink.copy()
    if random.random() < 0.5:
        output[:overlap] = np.maximum(ink[:overlap], shifted[-overlap:])
    else:
        output[-overlap:] = np.maximum(ink[-overlap:], shifted[:overlap])
    return output


def simulate_camera(ink: FloatArray, random: Random) -> GrayImage:
    if random.random() < 0.25:
        ink = np.asarray(cv2.GaussianBlur(ink, (5, 5), random.uniform(0.5, 1.3)), np.float32)
    if random.random() < 0.2:
        scale = random.uniform(0.5, 0.9)
        resized = cv2.resize(ink, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
        ink = np.asarray(resized, np.float32)
    height, width = ink.shape
    contrast = random.uniform(90, 190)
    pressure = 1 + random.uniform(0, 0.18) * sample_smooth_field(height, width, 12, random)
    noise = random.uniform(0, 0.02) * contrast * sample_noise(height, width, random)
    return np.asarray(np.clip(230 - contrast * pressure * ink + noise, 0, 255), np.uint8)


def augment_line(ink: FloatArray, random: Random) -> GrayImage:
    ink = warp_ink(vary_stroke_width(ink, random), random)
    if random.random() < 0.06:
        ink = add_neighbor_strokes(ink, random)
    if random.random() < 0.07:
        add_underline(ink, random)
    if random.random() < 0.15:
        ink = add_ruling(ink, random)
    return simulate_camera(ink, random)
