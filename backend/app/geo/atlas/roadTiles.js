export const roadTile = (engine, tile) => engine.tile({ tile });
