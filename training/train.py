"""Train the recogniser for a fixed time, with lock-free parallel SGD (Hogwild)."""

import argparse
import copy
import multiprocessing
import time
from dataclasses import dataclass
from pathlib import Path
from random import Random

import cv2
import torch
from torch import Tensor, nn

from alphabet import encode_text
from batches import Batch, pack_batches
from dataset import read_labelled_lines
from fonts import load_font
from muon import Muon
from network import Network
from samples import SampleSource
from texts import TextSampler

PEAK_LEARNING_RATE = 2e-3
ADAM_BETAS = (0.8, 0.99)
WEIGHT_DECAY = 0.08
MAX_GRADIENT_NORM = 2
WARMUP_STEP_COUNT = 20
# Fractions of the training time.
DECAY_START = 0.25
ALIGNMENT_POINTS = (0.1, 0.28)
AVERAGING_INTERVAL_SECONDS = 2
AVERAGING_RATE = 0.04


@dataclass(frozen=True)
class Schedule:
    start_time: float
    duration_seconds: float

    def get_progress(self) -> float:
        return (time.monotonic() - self.start_time) / self.duration_seconds

    def get_learning_rate(self, step: int) -> float:
        decay = max(0, min(1, (1 - self.get_progress()) / (1 - DECAY_START)))
        return PEAK_LEARNING_RATE * decay * min(1, (step + 1) / WARMUP_STEP_COUNT)


def compute_loss(network: Network, batch: Batch) -> Tensor:
    """Return the CTC loss per character."""
    output = network(torch.from_numpy(batch.rows)).log_softmax(-1)
    sequences = [output[placement.row, placement.frames] for placement in batch.placements]
    texts = [placement.text for placement in batch.placements]
    targets = torch.tensor(encode_text("".join(texts)))
    loss = nn.functional.ctc_loss(
        nn.utils.rnn.pad_sequence(sequences),
        targets,
        torch.tensor([len(sequence) for sequence in sequences]),
        torch.tensor([len(text) for text in texts]),
        reduction="sum",
        zero_infinity=True,
    )
    return loss / len(targets)


def run_worker(network: Network, source: SampleSource, schedule: Schedule, seed: int) -> None:
    """Update network, whose parameters are in shared memory, until schedule ends."""
    random = Random(seed)
    torch.manual_seed(seed)
    parameters: list[Tensor] = list(network.parameters())
    muon = Muon([parameter for parameter in parameters if parameter.dim() == 4], WEIGHT_DECAY)
    adam = torch.optim.AdamW(
        [parameter for parameter in parameters if parameter.dim() != 4], betas=ADAM_BETAS
    )
    alignment_points = list(ALIGNMENT_POINTS)
    for step, batch in enumerate(pack_batches(source.generate_samples(random), random)):
        progress = schedule.get_progress()
        if progress >= 1:
            return
        if alignment_points and progress >= alignment_points[0]:
            alignment_points = [point for point in alignment_points if point > progress]
            source.align_lines(copy.deepcopy(network).eval())
        network.zero_grad()
        loss = compute_loss(network, batch)
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
        adam.param_groups[0]["lr"] = learning_rate = schedule.get_learning_rate(step)
        adam.step()
        muon.update_weights(learning_rate)
        if step % 200 == 0:
            print(f"seed={seed} step={step} {progress=:.3f} loss={loss.item():.3f}", flush=True)


def update_average(average: Network, network: Network) -> None:
    for name, tensor in average.state_dict().items():
        if tensor.is_floating_point():
            tensor.lerp_(network.state_dict()[name], AVERAGING_RATE)


def save_checkpoint(network: Network, progress: float, path: Path) -> None:
    temporary_path = path.with_suffix(".tmp")
    torch.save({"network": network.state_dict(), "progress": progress}, temporary_path)
    temporary_path.replace(path)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--lines", type=Path, required=True, help="TSV file of labelled lines")
    parser.add_argument("--fonts", type=Path, required=True, help="directory of font files")
    parser.add_argument("--words", type=Path, required=True, help="word list, one word a line")
    parser.add_argument("--checkpoint", type=Path, required=True, help="resumed if it exists")
    parser.add_argument("--minutes", type=float, default=90)
    parser.add_argument("--workers", type=int, default=3)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    cv2.setNumThreads(0)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    lines = read_labelled_lines(arguments.lines)
    fonts = [load_font(path) for path in sorted(arguments.fonts.iterdir())]
    source = SampleSource(lines, fonts, TextSampler(arguments.words, [line.text for line in lines]))

    network, progress = Network(), 0.0
    if arguments.checkpoint.exists():
        checkpoint = torch.load(arguments.checkpoint)
        network.load_state_dict(checkpoint["network"])
        progress = checkpoint["progress"]
    average = copy.deepcopy(network)
    network.share_memory()
    duration_seconds = 60 * arguments.minutes
    schedule = Schedule(time.monotonic() - progress * duration_seconds, duration_seconds)
    context = multiprocessing.get_context("fork")
    seeds = range(arguments.seed * arguments.workers, (arguments.seed + 1) * arguments.workers)
    workers = [
        context.Process(target=run_worker, args=(network, source, schedule, seed), daemon=True)
        for seed in seeds
    ]
    for worker in workers:
        worker.start()
    while any(worker.is_alive() for worker in workers):
        time.sleep(AVERAGING_INTERVAL_SECONDS)
        update_average(average, network)
        save_checkpoint(average, schedule.get_progress(), arguments.checkpoint)
    if any(worker.exitcode for worker in workers):
        raise SystemExit("a training worker failed: see its traceback above")


if __name__ == "__main__":
    main()
