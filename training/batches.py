"""Packs lines of any width into batches of one shape, so that little padding is computed."""

from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

import numpy as np

from normalize import FRAME_WIDTH, LINE_HEIGHT, FloatArray

ROW_COUNT = 8
ROW_WIDTH = 1024
POOL_SIZE = 12
MAX_GAP_FRAMES = 5


@dataclass(frozen=True)
class Sample:
    line: FloatArray
    text: str


@dataclass(frozen=True)
class Placement:
    row: int
    frames: slice
    text: str


@dataclass(frozen=True)
class Batch:
    rows: FloatArray
    placements: list[Placement]


def pack_batches(samples: Iterator[Sample], random: Random) -> Iterator[Batch]:
    """Fill each row first-fit from a pool of samples. Samples wider than a row are dropped."""
    fitting = (sample for sample in samples if sample.line.shape[1] <= ROW_WIDTH)
    pool: list[Sample] = []
    while True:
        batch = Batch(np.zeros((ROW_COUNT, 1, LINE_HEIGHT, ROW_WIDTH), np.float32), [])
        for row in range(ROW_COUNT):
            pool += [next(fitting) for _ in range(POOL_SIZE - len(pool))]
            left, remaining = 0, []
            for sample in pool:
                right = left + sample.line.shape[1]
                if right > ROW_WIDTH:
                    remaining.append(sample)
                    continue
                batch.rows[row, 0, :, left:right] = sample.line
                frames = slice(left // FRAME_WIDTH, right // FRAME_WIDTH)
                batch.placements.append(Placement(row, frames, sample.text))
                left = right + FRAME_WIDTH * random.randint(0, MAX_GAP_FRAMES)
            pool = remaining
        yield batch
