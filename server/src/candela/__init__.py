"""The Candela share server."""

import os

# Read when NumPy is first imported. Idle BLAS threads otherwise spin, and slow ONNX Runtime.
os.environ.setdefault("OPENBLAS_THREAD_TIMEOUT", "4")
