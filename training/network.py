"""The convolutional CTC network. server/internal/handwriting/network.go is its forward pass."""

import torch
from torch import Tensor, nn

from alphabet import CLASS_COUNT
from normalize import FloatArray

SEQUENCE_CHANNELS = 192
DILATIONS = (1, 2, 4, 1, 2)
DROPOUT = 0.15


class ConvolutionBlock(nn.Module):
    """Convolution, batch normalisation, optional max pooling, ReLU and optional skip connection."""

    def __init__(
        self, convolution: nn.Conv2d, pool: tuple[int, int] = (1, 1), is_residual: bool = False
    ) -> None:
        super().__init__()
        self.convolution = convolution
        self.normalization = nn.BatchNorm2d(convolution.out_channels, momentum=0.03)
        self.pool = pool
        self.is_residual = is_residual

    def forward(self, features: Tensor) -> Tensor:
        output = self.normalization(self.convolution(features))
        if self.pool != (1, 1):
            output = nn.functional.max_pool2d(output, self.pool)
        output = torch.relu_(output)
        return features + output if self.is_residual else output


def create_sequence_block(dilation: int) -> ConvolutionBlock:
    convolution = nn.Conv2d(
        SEQUENCE_CHANNELS,
        SEQUENCE_CHANNELS,
        (1, 3),
        padding=(0, dilation),
        dilation=(1, dilation),
        bias=False,
    )
    return ConvolutionBlock(convolution, is_residual=True)


class Network(nn.Module):
    """Maps lines (batch, 1, 32, width) to logits (batch, width / 4, CLASS_COUNT)."""

    def __init__(self) -> None:
        super().__init__()
        self.blocks = nn.Sequential(
            ConvolutionBlock(nn.Conv2d(1, 16, 5, stride=2, padding=2, bias=False)),
            ConvolutionBlock(nn.Conv2d(16, 32, 3, padding=1, bias=False), pool=(2, 2)),
            ConvolutionBlock(nn.Conv2d(32, 64, 3, padding=1, bias=False)),
            ConvolutionBlock(nn.Conv2d(64, 64, 3, padding=1, bias=False), pool=(2, 1)),
            ConvolutionBlock(nn.Conv2d(64, 96, 3, padding=1, bias=False)),
            ConvolutionBlock(nn.Conv2d(96, SEQUENCE_CHANNELS, (4, 1), bias=False)),
            *(create_sequence_block(dilation) for dilation in DILATIONS),
        )
        self.dropout = nn.Dropout(DROPOUT)
        self.classifier = nn.Linear(SEQUENCE_CHANNELS, CLASS_COUNT)
        for parameter in self.blocks.parameters():
            if parameter.dim() == 4:
                parameter.data = parameter.data.to(memory_format=torch.channels_last)

    def forward(self, lines: Tensor) -> Tensor:
        features = self.blocks(lines.contiguous(memory_format=torch.channels_last))
        logits: Tensor = self.classifier(self.dropout(features.squeeze(2).transpose(1, 2)))
        return logits

    @torch.no_grad()
    def compute_log_probabilities(self, line: FloatArray) -> FloatArray:
        """Return the (frame, class) log-probabilities of one normalised line."""
        output: FloatArray = self(torch.from_numpy(line)[None, None])[0].log_softmax(-1).numpy()
        return output
