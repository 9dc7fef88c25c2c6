// Redraws assets/icon.png and assets/mark.png: node scripts/draw-icons.js
const path = require('node:path');
const sharp = require('sharp');

const { colors } = require('../src/styles/tokens');

// A picture between two crop corners, inside the circle that Android's masks leave visible.
const MARK = `
    <rect x="342" y="342" width="340" height="340" rx="44" fill="${colors.raspberry}"/>
    <circle cx="436" cy="436" r="40" fill="${colors.gold}"/>
    <path d="M378 640l92-112 48 56 62-96 70 152z" fill="${colors.white}"/>
    <path d="M292 430V292h138M732 594v138H594" fill="none" stroke="${colors.charcoal}"
        stroke-width="32" stroke-linecap="round" stroke-linejoin="round"/>`;

const ICON = `
    <rect width="1024" height="1024" fill="${colors.white}"/>
    <path d="M0 0h1024v640z" fill="${colors.mint}"/>
    <g transform="translate(-230 -230) scale(1.45)">${MARK}</g>`;

const draw = (body) =>
    sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`));
const asset = (name) => path.join(__dirname, '..', 'assets', name);

draw(MARK).toFile(asset('mark.png'));
// The App Store refuses an icon with an alpha channel.
draw(ICON).removeAlpha().toFile(asset('icon.png'));
