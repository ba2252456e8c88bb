from lintel.devices.models import Device


def lock_edited_device(device: Device) -> None:
    """Lock the row of `device`, if it has one, and reload the fields that no form edits.

    Otherwise save() reverts the health, secret or thumbnail stored after `device` was loaded.
    """
    if device._state.adding:
        return
    device.refresh_from_db(
        fields=[field.name for field in device._meta.fields if not field.editable],
        from_queryset=type(device)._default_manager.select_for_update(no_key=True),
    )
