"""Describe: ranks products for a description in the words of the lighting trade."""
