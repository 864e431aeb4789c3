{% extends "auth/layout.html" %}
{% import "auth/forms.html" as forms %}

{% block title %}
{{ _("Welcome, {name}", name=user.person.first_name) if is_invitation else _("Choose a new password") }}
{% endblock %}

{% block content %}
{% if is_invitation %}
<p>{{ _("Choose a password to finish setting up your account.") }}</p>
{% else %}
<p>{{ _("Saving a new password signs you out on all your devices.") }}</p>
{% endif %}
<form method="post" novalidate>
  {# Password managers save the new password under this address. #}
  {{ forms.render_field("email", _("Email"), none, type="email", value=user.email, autocomplete="username", readonly="") }}
  {{ forms.render_new_password_field(min_length, error) }}
  <button class="button" type="submit">{{ _("Save password") }}</button>
</form>
{% endblock %}
