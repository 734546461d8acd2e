"""Builds pages from monospaced text, so that a test shows the layout that it reads."""

import re
from textwrap import dedent

from candela.boq.page import Page, Phrase, Rule, Word

CHARACTER_WIDTH = 10
LINE_PITCH = 28
TEXT_HEIGHT = 20


def parse_page(source):
    """Two spaces separate phrases, and a line of hyphens is a horizontal rule."""
    phrases, rules = [], []
    top = 0
    for line in dedent(source).strip("\n").splitlines():
        if re.fullmatch(r"-{5,}", line.strip()):
            rules.append(Rule(top, 0, len(line) * CHARACTER_WIDTH))
            top += LINE_PITCH // 3
            continue
        for run in re.finditer(r"\S+(?: \S+)*", line):
            words = tuple(
                Word(word[0], *((run.start() + edge) * CHARACTER_WIDTH for edge in word.span()))
                for word in re.finditer(r"\S+", run[0])
            )
            phrases.append(Phrase(words, top, top + TEXT_HEIGHT, confidence=1))
        top += LINE_PITCH
    return Page(tuple(phrases), tuple(rules))
