"""The Candela share server."""

import os

# Read when NumPy is first imported. Requests and jobs already run in parallel, and BLAS threads
# stall each other when the cores are busy.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
