name: buvard-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.13
  - py-opencv=4.13=headless*
  - numpy
  - pillow
  - fonttools
  - ruff
  - mypy
