import factory

from lintel.sites.models import Site


class SiteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Site

    name = "Alameda Towers"
    timezone = "America/Santiago"
    configured = True
    device_networks = factory.List(["127.0.0.1/32"])


class SiteScopedFactory(factory.django.DjangoModelFactory):
    site = factory.SubFactory(SiteFactory)
