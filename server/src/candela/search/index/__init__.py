"""The Scan index in PostgreSQL: building it in the worker and searching it in the web process."""
