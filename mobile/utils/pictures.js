const addressOf = (pattern, id) => (pattern && id ? pattern.replaceAll("{id}", encodeURIComponent(id)) : null);

/** Where the match data's provider keeps a picture. Unless a setting names the place, there is none. */
export const crestUrl = (teamId) => addressOf(process.env.EXPO_PUBLIC_TEAM_IMAGE_URL, teamId);

export const portraitUrl = (playerId) => addressOf(process.env.EXPO_PUBLIC_PLAYER_IMAGE_URL, playerId);
