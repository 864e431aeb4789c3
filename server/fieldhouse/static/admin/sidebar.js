// On a short screen the navigation scrolls, and each page load would reset it to the top.
const currentLink = document.querySelector('.sidebar [aria-current]')
if (currentLink) {
  const navigation = currentLink.closest('nav')
  navigation.scrollTop = currentLink.offsetTop + currentLink.offsetHeight - navigation.clientHeight
}
