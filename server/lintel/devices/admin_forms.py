from typing import Any

import httpx
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminPasswordWidget

from lintel.devices.addresses import AddressNotAllowedError, resolve_device_address
from lintel.sites.admin_base.scoping import SiteScopedForm


class DeviceForm(SiteScopedForm):
    """The form of a device to which the server connects. It never renders a stored secret."""

    address_field: str
    secret_fields: tuple[str, ...]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["certificate"].widget.attrs["rows"] = 3
        for name in self.secret_fields:
            self.fields[name].widget = UnfoldAdminPasswordWidget({"autocomplete": "new-password"})
            # A bound field renders only the submitted value, which a validation error must keep.
            self.fields[name].widget.render_value = self.is_bound
            if getattr(self.instance, name):
                self.fields[name].help_text = _("Saved. Leave empty to keep it.")

    def check_address_allowed(self) -> None:
        url = self.cleaned_data.get(self.address_field)
        # An unchanged address is not checked, so that an unreachable device can be deactivated.
        if not url or self.address_field not in self.changed_data:
            return
        try:
            # Django runs the model's validators after clean(), too late for httpx.URL().
            self.instance._meta.get_field(self.address_field).run_validators(url)
            resolve_device_address(httpx.URL(url).raw_host.decode(), self.site.device_networks)
        except ValidationError as error:
            self.add_error(self.address_field, error)
        except AddressNotAllowedError:
            message = _(
                "This address is outside the site's device networks (%(networks)s). "
                "The platform operator can add a network."
            )
            networks = ", ".join(self.site.device_networks) or "-"
            self.add_error(self.address_field, message % {"networks": networks})
        except OSError:
            self.add_error(self.address_field, _("No device with this name was found."))

    def restore_secret(self, name: str) -> None:
        """Fill the empty field `name` with its stored value, unless the address has changed.

        Otherwise anyone who can edit the address could have the secret sent to their own host.
        """
        stored_secret = getattr(self.instance, name)
        if not stored_secret or self.cleaned_data.get(name) != "":
            return
        if self.address_field in self.changed_data:
            self.add_error(name, _("Enter it again, because the address has changed."))
        else:
            self.cleaned_data[name] = stored_secret
            self.changed_data.remove(name)
