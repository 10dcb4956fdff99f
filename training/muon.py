"""Muon: momentum SGD whose update of each weight matrix is orthogonalised."""

import torch
from torch import Tensor

MOMENTUM = 0.85
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5
# Gives updates the root mean square of AdamW's, so that both share one learning rate.
UPDATE_SCALE = 0.25


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Bring the singular values of matrix, which has no more rows than columns, close to 1."""
    a, b, c = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, torch.addmm(gram, gram, gram, beta=b, alpha=c), matrix, beta=a)
    return matrix


class Muon:
    def __init__(self, weights: list[Tensor], weight_decay: float) -> None:
        self.weights = weights
        self.weight_decay = weight_decay
        self.momenta = [torch.zeros_like(weight) for weight in weights]

    @torch.no_grad()
    def update_weights(self, learning_rate: float) -> None:
        for weight, momentum in zip(self.weights, self.momenta, strict=True):
            assert weight.grad is not None
            momentum.lerp_(weight.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(weight.grad.lerp(momentum, MOMENTUM).flatten(1))
            step_size = learning_rate * UPDATE_SCALE * update.shape[1] ** 0.5
            weight.mul_(1 - learning_rate * self.weight_decay)
            weight.sub_(update.view(weight.shape), alpha=step_size)
