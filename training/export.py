"""Write a checkpoint's weights, the lexicon and the parity test's data into the Go package."""

import argparse
import json
import struct
from pathlib import Path

import numpy as np
import torch
from PIL import Image
from torch import nn

from alphabet import ALPHABET, collapse_path
from dataset import read_labelled_lines
from lexicon import format_lexicon
from network import ConvolutionBlock, Network
from normalize import normalize_line
from texts import TextSampler


def serialize_layer(
    convolution: nn.Conv2d, pool: tuple[int, int], has_relu: bool, is_residual: bool
) -> bytes:
    """Return the Go layerShape, the weights as (output, row, column, input), then the biases."""
    assert convolution.bias is not None
    shape = struct.pack(
        "<12i",
        convolution.in_channels,
        convolution.out_channels,
        *convolution.kernel_size,
        convolution.stride[0],
        convolution.dilation[1],
        *convolution.padding,
        *pool,
        has_relu,
        is_residual,
    )
    tensors = (convolution.weight.permute(0, 2, 3, 1), convolution.bias)
    return shape + b"".join(tensor.detach().numpy().astype("<f4").tobytes() for tensor in tensors)


def serialize_network(network: Network) -> bytes:
    """Return the alphabet, a newline, then each layer with its batch normalisation folded in."""
    output = f"{ALPHABET}\n".encode()
    for block in network.blocks:
        assert isinstance(block, ConvolutionBlock)
        fused = nn.utils.fuse_conv_bn_eval(block.convolution, block.normalization)
        output += serialize_layer(fused, block.pool, True, block.is_residual)
    classifier = nn.Conv2d(network.classifier.in_features, network.classifier.out_features, 1)
    classifier.weight.data = network.classifier.weight[:, :, None, None]
    classifier.bias = network.classifier.bias
    return output + serialize_layer(classifier, (1, 1), False, False)


def compute_reference(network: Network, image_path: Path) -> dict[str, object]:
    line = normalize_line(np.asarray(Image.open(image_path).convert("L")))
    if line is None:
        raise ValueError(f"{image_path} has no ink")
    output = network.compute_log_probabilities(line)
    return {
        "file": image_path.name,
        "column_means": line.mean(axis=0, dtype=float).round(4).tolist(),
        "max_probabilities": np.exp(output.max(axis=1), dtype=float).round(4).tolist(),
        "greedy_text": collapse_path(output.argmax(axis=1)),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--lines", type=Path, required=True, help="TSV file of training lines")
    parser.add_argument("--words", type=Path, required=True, help="word list, one word a line")
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--package", type=Path, required=True, help="Go package directory")
    arguments = parser.parse_args()

    network = Network().eval()
    network.load_state_dict(torch.load(arguments.checkpoint)["network"])
    (arguments.package / "weights.bin").write_bytes(serialize_network(network))

    transcriptions = [line.text for line in read_labelled_lines(arguments.lines)]
    lexicon = format_lexicon(TextSampler(arguments.words, transcriptions))
    (arguments.package / "lexicon.txt").write_text(lexicon, encoding="utf-8")

    test_directory = arguments.package / "testdata"
    references = [compute_reference(network, path) for path in sorted(test_directory.glob("*.png"))]
    (test_directory / "references.jsonl").write_text(
        "".join(f"{json.dumps(reference)}\n" for reference in references), encoding="utf-8"
    )


if __name__ == "__main__":
    main()
