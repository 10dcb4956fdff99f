"""The training mix: rendered text, real lines and lines spliced from real ones."""

from collections.abc import Iterator
from random import Random

import cv2
import numpy as np

from augment import augment_line
from batches import Sample
from dataset import LabelledLine, extract_working_ink, remove_slant
from fonts import Font, render_text
from network import Network
from normalize import FRAME_WIDTH, LINE_HEIGHT, FloatArray, normalize_line
from splicing import AlignedLine, Splicer, align_characters, find_cuts
from texts import TextSampler

# Shares of samples. The rest is rendered from fonts.
WHOLE_LINE_SHARE = 0.08
SHUFFLED_SHARE = 0.3
COMPOSED_SHARE = 0.2
MAX_INK_WIDTH = 3000
MAX_WIDTH_CHANGE = 0.18


class SampleSource:
    def __init__(self, lines: list[LabelledLine], fonts: list[Font], texts: TextSampler) -> None:
        self.lines = [(line, extract_working_ink(line.image)) for line in lines if line.text]
        self.fonts = fonts
        self.texts = texts
        self.splicer: Splicer | None = None

    def align_lines(self, network: Network) -> None:
        """Segment the real lines into characters with network, which enables splicing."""
        aligned_lines = []
        for line, slanted_ink in self.lines:
            ink = remove_slant(slanted_ink)
            normalized = normalize_line((255 * (1 - ink)).astype(np.uint8))
            if normalized is None:
                continue
            log_probabilities = network.compute_log_probabilities(normalized)
            if frames := align_characters(log_probabilities, line.text):
                cuts = find_cuts(ink, line.text, frames, len(log_probabilities))
                aligned_lines.append(AlignedLine(ink, line.writer, line.text, cuts))
        self.splicer = Splicer(aligned_lines)

    def sample_ink(self, random: Random) -> tuple[FloatArray | None, str]:
        choice = random.random()
        if self.splicer and choice < SHUFFLED_SHARE:
            return self.splicer.shuffle_words(random)
        if choice > 1 - WHOLE_LINE_SHARE * (1 if self.splicer else 2):
            line, ink = random.choice(self.lines)
            return ink, line.text
        text = self.texts.sample_text(random)
        if self.splicer and choice < SHUFFLED_SHARE + COMPOSED_SHARE:
            return self.splicer.compose_text(text, random), text
        return render_text(text, self.fonts, random), text

    def generate_samples(self, random: Random) -> Iterator[Sample]:
        while True:
            ink, text = self.sample_ink(random)
            if ink is None or not 0 < ink.shape[1] <= MAX_INK_WIDTH:
                continue
            line = normalize_line(augment_line(ink, random))
            if line is not None:
                stretch = 1 + random.uniform(-MAX_WIDTH_CHANGE, MAX_WIDTH_CHANGE)
                width = round(line.shape[1] * stretch / FRAME_WIDTH) * FRAME_WIDTH
                yield Sample(np.asarray(cv2.resize(line, (width, LINE_HEIGHT)), np.float32), text)
