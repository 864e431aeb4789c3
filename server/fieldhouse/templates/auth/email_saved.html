{% extends "auth/layout.html" %}

{% block title %}{{ _("Email changed") }}{% endblock %}

{% block content %}
<p>{{ _("From now on, sign in as {email}. Our emails will go there too.", email=email) }}</p>
<a class="button" href="fieldhouse://">{{ _("Open the app") }}</a>
{% endblock %}
