"""The Candela share server."""
