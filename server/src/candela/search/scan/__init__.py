"""The image processing behind Scan. It knows nothing of the database or HTTP."""
