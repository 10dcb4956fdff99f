"""New lines made from pieces of real ones, so that the network cannot memorise their text."""

import re
from collections import defaultdict
from dataclasses import dataclass
from itertools import pairwise
from random import Random

import cv2
import numpy as np

from alphabet import BLANK, collapse_path, encode_text
from normalize import FRAME_WIDTH, MARGIN_WIDTH, FloatArray

MAX_FRAGMENT_LENGTH = 4
MAX_RUN_LENGTH = 5
OTHER_WRITER_RATE = 0.15


@dataclass(frozen=True)
class AlignedLine:
    """Character i of text covers the columns from cuts[i] to cuts[i + 1] of ink."""

    ink: FloatArray
    writer: str
    text: str
    cuts: list[int]

    def crop_characters(self, start: int, end: int) -> FloatArray:
        return self.ink[:, self.cuts[start] : self.cuts[end]]


def align_characters(log_probabilities: FloatArray, text: str) -> list[float] | None:
    """Return the mean frame of each character on the best CTC path of text, if there is one."""
    states = np.full(2 * len(text) + 1, BLANK)
    states[1::2] = encode_text(text)
    skip_costs = np.where(states[2:] != states[:-2], 0, -np.inf)
    scores = np.where(np.arange(len(states)) == 0, 0, -np.inf)
    moves = []
    for frame in log_probabilities:
        candidates = np.full((3, len(states)), -np.inf)
        candidates[0], candidates[1, 1:] = scores, scores[:-1]
        candidates[2, 2:] = scores[:-2] + skip_costs
        moves.append(candidates.argmax(axis=0))
        scores = candidates.max(axis=0) + frame[states]
    state, path = len(states) - 2 + int(scores[-2:].argmax()), []
    for move in reversed(moves):
        path.append(state)
        state -= move[state]
    if collapse_path(states[path[::-1]]) != text:
        return None
    path_states = np.array(path[::-1])
    return [float(np.flatnonzero(path_states == 2 * i + 1).mean()) for i in range(len(text))]


def find_cuts(ink: FloatArray, text: str, frames: list[float], frame_count: int) -> list[int]:
    """Cut between characters where there is least ink. A space covers its whole gap."""
    width = ink.shape[1]
    scale = width / (frame_count * FRAME_WIDTH - 2 * MARGIN_WIDTH)
    centers = np.clip(((np.array(frames) + 0.5) * FRAME_WIDTH - MARGIN_WIDTH) * scale, 0, width - 1)
    masses = np.convolve(ink.sum(axis=0), [0.25, 0.5, 0.25], "same")

    def find_minimum(left: float, right: float, centering: float) -> int:
        columns = np.arange(int(left), int(right) + 1)
        distances = (columns - (left + right) / 2) / max(right - left, 1)
        return int(columns[np.argmin(masses[columns] + centering * distances**2)])

    cuts = [0, *(find_minimum(left, right, 20) for left, right in pairwise(centers)), width]
    for space in re.finditer(" ", text):
        index = space.start()
        left = right = find_minimum(centers[index - 1], centers[index + 1], 3)
        while left > cuts[index - 1] + 1 and masses[left - 1] < 0.2:
            left -= 1
        while right < cuts[index + 2] - 1 and masses[right] < 0.2:
            right += 1
        cuts[index], cuts[index + 1] = left, right
    return cuts


def join_words(words: list[FloatArray], random: Random) -> FloatArray:
    """Concatenate words, each with its own width and vertical offset."""
    space_width = random.uniform(8, 24)
    pieces = []
    for word in words:
        height, width = word.shape
        resized = cv2.resize(word, (round(width * random.uniform(0.85, 1.15)) + 1, height))
        pieces.append(np.roll(resized, round(random.gauss(0, 1.2)), axis=0))
        pieces.append(np.zeros((height, round(space_width * random.uniform(0.7, 1.3))), np.float32))
    return np.asarray(np.hstack(pieces[:-1]), np.float32)


class Splicer:
    def __init__(self, lines: list[AlignedLine]) -> None:
        self.lines = lines
        self.lines_by_writer: dict[str, list[AlignedLine]] = defaultdict(list)
        self.fragments: dict[str, dict[str, list[FloatArray]]] = defaultdict(dict)
        for line in lines:
            self.lines_by_writer[line.writer].append(line)
            self.index_fragments(line)

    def index_fragments(self, line: AlignedLine) -> None:
        for start in range(len(line.text)):
            for end in range(start + 1, min(start + MAX_FRAGMENT_LENGTH, len(line.text)) + 1):
                text, ink = line.text[start:end], line.crop_characters(start, end)
                if " " not in text and ink.shape[1] > 2 * len(text):
                    self.fragments[text].setdefault(line.writer, []).append(ink)

    def shuffle_words(self, random: Random) -> tuple[FloatArray, str]:
        """Return the ink and text of a few runs of words by one writer."""
        lines = self.lines_by_writer[random.choice(self.lines).writer]
        inks, texts = [], []
        for line in random.choices(lines, k=random.randint(1, 3)):
            words = list(re.finditer(r"\S+", line.text))
            start = random.randrange(len(words))
            for word in words[start : start + random.randint(1, MAX_RUN_LENGTH)]:
                ink = line.crop_characters(word.start(), word.end())
                if ink.size:
                    inks.append(ink)
                    texts.append(word[0])
        return (join_words(inks, random), " ".join(texts)) if inks else self.shuffle_words(random)

    def compose_word(self, word: str, writer: str, random: Random) -> FloatArray:
        pieces = []
        while word:
            length = min(len(word), MAX_FRAGMENT_LENGTH)
            source = None if random.random() < OTHER_WRITER_RATE else writer
            if source not in self.fragments[word[0]]:
                while word[:length] not in self.fragments:
                    length -= 1
                source = random.choice(list(self.fragments[word[:length]]))
            while source not in self.fragments.get(word[:length], {}):
                length -= 1
            pieces.append(random.choice(self.fragments[word[:length]][source]))
            word = word[length:]
        return np.hstack(pieces)

    def compose_text(self, text: str, random: Random) -> FloatArray | None:
        """Write text with real letters, mostly one writer's. None if no line has one of them."""
        if any(character not in self.fragments for character in text.replace(" ", "")):
            return None
        writer = random.choice(self.lines).writer
        words = [self.compose_word(word, writer, random) for word in text.split()]
        return join_words(words, random)
