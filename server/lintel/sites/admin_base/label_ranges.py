"""Forms that expand a range such as V1 to V20 into labels."""

from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminIntegerFieldWidget, UnfoldAdminTextInputWidget

MAX_RANGE_SIZE = 2000


class RangeNumberField(forms.RegexField):
    """A number kept as text, so that "01" keeps its leading zero."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            r"^[0-9]{1,6}$",
            strip=True,
            error_messages={"invalid": _("Enter a number of up to six digits.")},
            widget=UnfoldAdminTextInputWidget({"inputmode": "numeric"}),
            **kwargs,
        )


class FloorField(forms.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        widget = UnfoldAdminIntegerFieldWidget
        super().__init__(required=False, min_value=0, max_value=200, widget=widget, **kwargs)


class LabelRangeForm(forms.Form):
    label_prefix = forms.CharField(
        label=_("Text before the number"),
        help_text=_("Optional. With V, numbers 1 to 3 give V1, V2 and V3."),
        required=False,
        strip=False,
        widget=UnfoldAdminTextInputWidget,
    )
    first_number = RangeNumberField(
        label=_("First number"), help_text=_("Type 01 to keep a leading zero.")
    )
    last_number = RangeNumberField(label=_("Last number"))

    def __init__(self, *args: Any, max_label_length: int, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.max_label_length = max_label_length

    def clean_label_prefix(self) -> str:
        """Keep a trailing space, which separates the text from the number in "Apt 101"."""
        return str(self.cleaned_data["label_prefix"]).lstrip()

    def clean(self) -> None:
        if self.errors:
            return
        if len(self.get_prefixes()) * len(self.get_numbers()) > MAX_RANGE_SIZE:
            raise forms.ValidationError(
                _("Add at most %(limit)s at a time."), params={"limit": MAX_RANGE_SIZE}
            )
        if len(self.build_labels()[-1]) > self.max_label_length:
            raise forms.ValidationError(
                _("Use a shorter text: with its number it can have %(limit)s characters."),
                params={"limit": self.max_label_length},
            )

    def get_prefixes(self) -> list[str]:
        return [self.cleaned_data["label_prefix"]]

    def get_numbers(self) -> range:
        first_number = int(self.cleaned_data["first_number"])
        last_number = int(self.cleaned_data["last_number"])
        if last_number < first_number:
            message = _("The last number cannot be lower than the first.")
            raise forms.ValidationError({"last_number": message})
        return range(first_number, last_number + 1)

    def build_labels(self) -> list[str]:
        digit_count = len(self.cleaned_data["first_number"])
        return [
            prefix + str(number).zfill(digit_count)
            for prefix in self.get_prefixes()
            for number in self.get_numbers()
        ]


class FloorRangeForm(LabelRangeForm):
    """Repeats the numbers on each floor."""

    first_floor = FloorField(
        label=_("First floor"),
        help_text=_("Optional. Floors 1 to 12 with numbers 01 to 08 give 101, 102 … 1208."),
    )
    last_floor = FloorField(label=_("Last floor"))

    field_order = ["label_prefix", "first_floor", "last_floor"]

    def get_prefixes(self) -> list[str]:
        prefix = self.cleaned_data["label_prefix"]
        first_floor = self.cleaned_data["first_floor"]
        last_floor = self.cleaned_data["last_floor"]
        if first_floor is None and last_floor is None:
            return [prefix]
        if first_floor is None or last_floor is None or last_floor < first_floor:
            message = _("Enter both floors, the lower one first, or leave both empty.")
            raise forms.ValidationError({"last_floor": message})
        return [f"{prefix}{floor}" for floor in range(first_floor, last_floor + 1)]
