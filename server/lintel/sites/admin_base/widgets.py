"""The browser's own date and time pickers, in Unfold's style."""

from django import forms
from unfold.widgets import INPUT_CLASSES


class NativeDateInput(forms.DateInput):
    def __init__(self) -> None:
        super().__init__({"type": "date", "class": " ".join(INPUT_CLASSES)}, format="%Y-%m-%d")


class NativeTimeInput(forms.TimeInput):
    def __init__(self) -> None:
        super().__init__({"type": "time", "class": " ".join(INPUT_CLASSES)}, format="%H:%M")
